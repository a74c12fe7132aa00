import {memo, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import type {CSSTransitionProperties} from 'react-native-reanimated';
import {useMotion} from '../../../components/motion';
import type {Box} from '../../../components/seating';
import {capped, signed} from '../../../components/wording';
import {MERGE_WINDOW_MS, lifeSwing} from '../../../game/steps';
import {useStores} from '../../../state/hooks';
import {colors, common} from '../../../theme';
import FittedText from '../FittedText';
import {figureSize} from './panelPlan';
import {panelStyles} from './panelStyles';

interface FloatingDeltaProps {
  playerId: string;
  box: Box;
  testID: string;
}

const FADE_MS = 200;
const FADE: CSSTransitionProperties = {
  transitionProperty: ['opacity', 'transform'],
  transitionDuration: FADE_MS,
};

/** The latest change to a life total, and 0 once it is `lingerMs` old. */
const useLifeSwing = (playerId: string, lingerMs: number): number => {
  const {games} = useStores();
  const [amount, setAmount] = useState(0);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const unsubscribe = games.subscribe(({session: now}, {session: was}) => {
      const swing =
        was && now && was.game.id === now.game.id
          ? lifeSwing(was, now, playerId)
          : undefined;
      if (swing !== undefined) {
        setAmount(swing);
        clearTimeout(timer);
        timer = setTimeout(() => setAmount(0), lingerMs);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [games, playerId, lingerMs]);
  return amount;
};

const Amount = ({playerId, box, testID}: FloatingDeltaProps) => {
  const amount = useLifeSwing(playerId, MERGE_WINDOW_MS + FADE_MS);
  const text = amount ? signed(amount, capped) : '';
  // Sized for at least three figures, so that it does not jump at 10.
  const fontSize = figureSize(text.padEnd(3), box);
  return (
    <FittedText
      testID={testID}
      style={[
        panelStyles.figures,
        amount < 0 ? styles.loss : styles.gain,
        {fontSize},
      ]}>
      {text}
    </FittedText>
  );
};

/** Renders only as a run of taps starts and ends; the taps between redraw just `Amount`. */
const Float = memo(
  ({shown, ...props}: FloatingDeltaProps & {shown: boolean}) => {
    const fade = useMotion(FADE);
    return (
      <Animated.View
        aria-hidden
        style={[
          panelStyles.placed,
          common.centre,
          props.box,
          !shown && [styles.gone, fade],
        ]}>
        <Amount {...props} />
      </Animated.View>
    );
  },
);

const FloatingDelta = (props: FloatingDeltaProps) => (
  <Float
    {...props}
    shown={useLifeSwing(props.playerId, MERGE_WINDOW_MS) !== 0}
  />
);

const styles = StyleSheet.create({
  gain: {color: colors.gain},
  loss: {color: colors.loss},
  gone: {opacity: 0, transform: [{translateY: -6}]},
});

export default FloatingDelta;
