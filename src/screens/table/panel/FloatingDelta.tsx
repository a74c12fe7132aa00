import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import type {CSSTransitionProperties} from 'react-native-reanimated';
import {createStore, useStore} from 'zustand';
import type {StoreApi} from 'zustand';
import {useMotion} from '../../../components/motion';
import type {Box} from '../../../geometry';
import {capped, signed} from '../../../wording/terms';
import {MERGE_WINDOW_MS, lifeSwing} from '../../../game/steps';
import {useStores} from '../../../state/hooks';
import {colors, common, radius} from '../../../theme';
import FittedText from '../../../components/FittedText';
import {figureSize} from './facePlan';
import {panelStyles} from './panelStyles';

interface FloatingDeltaProps {
  playerId: string;
  box: Box;
  testID: string;
}

const RISE: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: 120,
  transitionTimingFunction: 'ease-out',
};

/** On a phone, Reanimated animates only from a style that had a transition too. */
const SINK: CSSTransitionProperties = {...RISE, transitionDuration: 0};

/** The latest change to a life total, for as long as another tap would merge with it. */
const useLifeSwing = (playerId: string): StoreApi<number> => {
  const {games} = useStores();
  const [swing] = useState(() => createStore(() => 0));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const unsubscribe = games.subscribe(({session: now}, {session: was}) => {
      const amount =
        was && now && was.game.id === now.game.id
          ? lifeSwing(was, now, playerId)
          : undefined;
      if (amount !== undefined) {
        swing.setState(amount);
        clearTimeout(timer);
        timer = setTimeout(() => swing.setState(0), MERGE_WINDOW_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [games, playerId, swing]);
  return swing;
};

const textOf = (amount: number): string =>
  amount === 0 ? '' : signed(amount, capped);

/** Only this renders on the taps in the middle of a run. */
const Figures = ({swing}: {swing: StoreApi<number>}) => useStore(swing, textOf);

const FloatingDelta = ({playerId, box, testID}: FloatingDeltaProps) => {
  const swing = useLifeSwing(playerId);
  const sign = useStore(swing, Math.sign);
  // Sized for at least three figures, so that it does not jump at 10.
  const length = useStore(swing, amount => Math.max(3, textOf(amount).length));
  const motion = useMotion(sign ? RISE : SINK);
  return (
    <Animated.View
      aria-hidden
      style={[
        panelStyles.placed,
        common.centre,
        box,
        sign ? styles.risen : styles.sunk,
        sign > 0 && styles.gain,
        sign < 0 && styles.loss,
        motion,
      ]}>
      <FittedText
        testID={testID}
        style={[
          panelStyles.figures,
          styles.ink,
          {
            fontSize: figureSize(length, {
              width: box.width - 4,
              height: box.height * 0.8,
            }),
          },
        ]}>
        <Figures swing={swing} />
      </FittedText>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  sunk: {transform: [{translateY: 8}]},
  risen: {borderRadius: radius.round, transform: [{translateY: 0}]},
  ink: {color: colors.onBright},
  gain: {backgroundColor: colors.gain},
  loss: {backgroundColor: colors.loss},
});

export default FloatingDelta;
