import {createContext, memo, useContext, useEffect, useState} from 'react';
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

interface Swing {
  amount: number;
  leaving?: boolean;
}

const LEAVE_MS = 160;
const LEAVE: CSSTransitionProperties = {
  transitionProperty: ['opacity', 'transform'],
  transitionDuration: LEAVE_MS,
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

const AmountContext = createContext(0);

const Amount = ({box, testID}: FloatingDeltaProps) => {
  const amount = useContext(AmountContext);
  if (amount === 0) {
    return null;
  }
  const text = signed(amount, capped);
  // Sized for at least three figures, so that it does not jump at 10.
  const fontSize = figureSize(Math.max(3, text.length), box);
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
  ({leaving, ...props}: FloatingDeltaProps & {leaving?: boolean}) => {
    const leave = useMotion(LEAVE);
    return (
      <Animated.View
        aria-hidden
        style={[
          panelStyles.placed,
          common.centre,
          props.box,
          leaving && [styles.gone, leave],
        ]}>
        <Amount {...props} />
      </Animated.View>
    );
  },
);

const FloatingDelta = (props: FloatingDeltaProps) => {
  const {amount, leaving} = useLifeSwing(props.playerId);
  return (
    <AmountContext value={amount}>
      <Float {...props} leaving={leaving} />
    </AmountContext>
  );
};

const styles = StyleSheet.create({
  gone: {opacity: 0, transform: [{translateY: -6}]},
  gain: {color: colors.gain},
  loss: {color: colors.loss},
});

export default FloatingDelta;
