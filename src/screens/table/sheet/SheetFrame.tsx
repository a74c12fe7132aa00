import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import {useMotion} from '../../../components/motion';
import Scrim from '../../../components/Scrim';
import {placeStyle} from '../../../seating/places';
import {colors, radius} from '../../../theme';
import type {SheetPlan} from './sheetPlan';

interface SheetFrameProps {
  plan: SheetPlan;
  color: string;
  onClose: () => void;
  children: ReactNode;
}

const RISE: CSSAnimationProperties = {
  animationName: {
    from: {transform: [{translateY: 48}]},
    to: {transform: [{translateY: 0}]},
  },
  animationDuration: 120,
  animationTimingFunction: 'ease-out',
};

const SheetFrame = ({plan, color, onClose, children}: SheetFrameProps) => (
  <View
    role="dialog"
    aria-modal
    onAccessibilityEscape={onClose}
    style={[StyleSheet.absoluteFill, styles.clip]}>
    <Scrim onPress={onClose} />
    <View
      style={[
        placeStyle(plan.frame),
        styles.frame,
        plan.atTop && styles.atTop,
      ]}>
      <Animated.View
        testID="sheet"
        style={[
          styles.sheet,
          plan.sheet,
          {borderColor: color},
          useMotion(RISE),
        ]}>
        {children}
      </Animated.View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
  frame: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  atTop: {justifyContent: 'flex-start'},
  sheet: {
    maxHeight: '100%',
    borderRadius: radius.sheet,
    borderWidth: 2,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});

export default SheetFrame;
