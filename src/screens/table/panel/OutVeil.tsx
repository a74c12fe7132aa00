import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import {useMotion} from '../../../hooks/useMotion';
import {colors, common, radius} from '../../../theme';

const FALL: CSSAnimationProperties = {
  animationName: {from: {opacity: 0}},
  animationDuration: 200,
};

/** Greys the colour or artwork of a player who is out. */
const OutVeil = () => (
  <Animated.View style={[common.overlay, styles.veil, useMotion(FALL)]} />
);

const styles = StyleSheet.create({
  veil: {borderRadius: radius.panel, backgroundColor: colors.eliminated},
});

export default OutVeil;
