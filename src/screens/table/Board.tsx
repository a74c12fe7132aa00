import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import {useMotion} from '../../components/motion';
import type {Seating} from '../../components/seating';
import {usePlayers} from '../../state/hooks';
import Panel from './panel/Panel';
import CentreStrip from './strip/CentreStrip';

interface BoardProps {
  seating: Seating;
  onOpenSheet: (seat: number) => void;
  onOpenMenu: () => void;
}

const APPEAR: CSSAnimationProperties = {
  animationName: {from: {opacity: 0.5}, to: {opacity: 1}},
  animationDuration: 160,
};

const Board = ({seating, onOpenSheet, onOpenMenu}: BoardProps) => {
  const players = usePlayers();
  return (
    <Animated.View style={[StyleSheet.absoluteFill, useMotion(APPEAR)]}>
      {players.map(player => (
        <Panel
          key={player.id}
          player={player}
          place={seating.seats[player.seat]}
          onOpenSheet={onOpenSheet}
        />
      ))}
      <CentreStrip place={seating.strip} onOpenMenu={onOpenMenu} />
    </Animated.View>
  );
};

export default memo(Board);
