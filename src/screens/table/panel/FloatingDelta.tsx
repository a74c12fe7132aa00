import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {createStore, useStore} from 'zustand';
import type {StoreApi} from 'zustand';
import FittedText from '../../../components/FittedText';
import {MERGE_WINDOW_MS, lifeSwing} from '../../../game/steps';
import type {Box} from '../../../geometry';
import {useStores} from '../../../state/hooks';
import {colors, radius} from '../../../theme';
import {capped, signed} from '../../../wording/terms';
import {fitWording} from '../../../wording/textFit';
import {panelStyles} from './panelStyles';

interface FloatingDeltaProps {
  playerId: string;
  box: Box;
  testID: string;
}

interface PillProps extends Omit<FloatingDeltaProps, 'playerId'> {
  swing: StoreApi<number>;
}

const RISE = {duration: 120};

/** Only this renders on a tap. */
const Pill = ({swing, box, testID}: PillProps) => {
  const amount = useStore(swing);
  if (amount === 0) {
    return null;
  }
  const {text, fontSize} = fitWording(
    [signed(amount, capped)],
    box.width - 4,
    box.height * 0.9,
  );
  return (
    <FittedText
      testID={testID}
      style={[
        styles.pill,
        amount > 0 ? styles.gain : styles.loss,
        {fontSize, lineHeight: box.height},
      ]}>
      {text}
    </FittedText>
  );
};

/** The latest change to a life total, for as long as another tap would merge with it. */
const FloatingDelta = ({playerId, box, testID}: FloatingDeltaProps) => {
  const {games} = useStores();
  const [swing] = useState(() => createStore(() => 0));
  const shown = useSharedValue(false);
  const rise = useAnimatedStyle(() => ({
    transform: [{translateY: shown.get() ? withTiming(0, RISE) : 6}],
  }));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const show = (amount: number) => {
      if (!amount !== !swing.getState()) {
        shown.set(amount !== 0);
      }
      swing.setState(amount);
    };
    const unsubscribe = games.subscribe(({session: now}, {session: was}) => {
      const amount =
        was && now && was.game.id === now.game.id
          ? lifeSwing(was, now, playerId)
          : undefined;
      if (amount !== undefined) {
        show(amount);
        clearTimeout(timer);
        timer = setTimeout(() => show(0), MERGE_WINDOW_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [games, playerId, swing, shown]);

  return (
    <Animated.View aria-hidden style={[panelStyles.placed, box, rise]}>
      <Pill swing={swing} box={box} testID={testID} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  pill: {
    color: colors.onBright,
    textAlign: 'center',
    borderRadius: radius.round,
  },
  gain: {backgroundColor: colors.gain},
  loss: {backgroundColor: colors.loss},
});

export default FloatingDelta;
