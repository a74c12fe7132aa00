import {StyleSheet, View} from 'react-native';
import type {Player} from '../../../game/types';
import {useSession} from '../../../state/hooks';
import {space} from '../../../theme';
import CounterSteppers from './CounterSteppers';
import DamageGrid from './DamageGrid';
import LifeActions from './LifeActions';

interface GameTabProps {
  player: Player;
  damageFirst?: boolean;
}

const GameTab = ({player, damageFirst}: GameTabProps) => {
  const damage = useSession(({game}) => game.format === 'commander') && (
    <DamageGrid player={player} />
  );
  return (
    <View style={styles.tab}>
      {damageFirst && damage}
      <CounterSteppers playerId={player.id} roomy={!damage} />
      <LifeActions player={player} />
      {!damageFirst && damage}
    </View>
  );
};

const styles = StyleSheet.create({
  tab: {gap: space.sm},
});

export default GameTab;
