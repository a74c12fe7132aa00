import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import {useMotion} from '../../../components/motion';
import type {Box} from '../../../components/seating';
import {capped, signed} from '../../../components/wording';
import {MERGE_WINDOW_MS, lifeSwing} from '../../../game/steps';
import {useStores} from '../../../state/hooks';
import {colors} from '../../../theme';
import FittedText from '../FittedText';
import {figureSize, figureLine} from './panelPlan';
import {panelStyles} from './panelStyles';

interface FloatingDeltaProps {
  playerId: string;
  box: Box;
  testID: string;
}

interface Swing {
  amount: number;
  leaving?: boolean;
}

const LEAVE_MS = 160;
const LEAVE: CSSAnimationProperties = {
  animationName: {to: {opacity: 0, transform: [{translateY: -6}]}},
  animationDuration: LEAVE_MS,
  animationFillMode: 'forwards',
};

/** The latest change to a life total, for as long as another tap would merge with it. */
const useLifeSwing = (playerId: string): Swing => {
  const {games} = useStores();
  const [swing, setSwing] = useState<Swing>({amount: 0});
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const unsubscribe = games.subscribe(({session: now}, {session: was}) => {
      const amount =
        was && now && was.game.id === now.game.id
          ? lifeSwing(was, now, playerId)
          : undefined;
      if (amount !== undefined) {
        setSwing({amount});
        clearTimeout(timer);
        timer = setTimeout(() => {
          setSwing({amount, leaving: true});
          timer = setTimeout(() => setSwing({amount: 0}), LEAVE_MS);
        }, MERGE_WINDOW_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [games, playerId]);
  return swing;
};

/** Plain text while taps come, so that they pay nothing for the animation that ends it. */
const FloatingDelta = ({playerId, box, testID}: FloatingDeltaProps) => {
  const {amount, leaving} = useLifeSwing(playerId);
  const leave = useMotion(LEAVE);
  if (amount === 0) {
    return null;
  }
  const text = signed(amount, capped);
  // Sized for at least three figures, so that it does not jump at 10.
  const {fontSize, ...line} = figureLine(box, figureSize(text.padEnd(3), box));
  const place = [panelStyles.placed, line];
  const figures = (
    <FittedText
      aria-hidden
      testID={testID}
      style={[
        panelStyles.figures,
        amount < 0 ? styles.loss : styles.gain,
        {fontSize},
        !leaving && place,
      ]}>
      {text}
    </FittedText>
  );
  return leaving ? (
    <Animated.View style={[place, leave]}>{figures}</Animated.View>
  ) : (
    figures
  );
};

const styles = StyleSheet.create({
  gain: {color: colors.gain},
  loss: {color: colors.loss},
});

export default FloatingDelta;
