import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import {useMotion} from '../../../hooks/useMotion';
import type {Size} from '../../../geometry';
import {placeStyle, seenSize} from '../../../seating/places';
import type {Place} from '../../../seating/places';
import {usePlayers} from '../../../state/hooks';
import {colors, radius} from '../../../theme';
import Layer from '../../../touch/Layer';

interface SheetFrameProps {
  seat: number;
  place: Place;
  onTop: boolean;
  covered: boolean;
  onEscape: () => void;
  children: ReactNode;
}

const BORDER = 2;

const RISE: CSSAnimationProperties = {
  animationName: {
    from: {opacity: 0.4, transform: [{translateY: 12}]},
    to: {opacity: 1, transform: [{translateY: 0}]},
  },
  animationDuration: 120,
  animationTimingFunction: 'ease-out',
};

export const innerSize = (place: Place): Size => {
  const {width, height} = seenSize(place);
  return {width: width - 2 * BORDER, height: height - 2 * BORDER};
};

const SheetFrame = ({
  seat,
  place,
  onTop,
  covered,
  onEscape,
  children,
}: SheetFrameProps) => (
  <Layer
    role="dialog"
    covered={covered}
    look={onTop}
    onAccessibilityEscape={onEscape}
    style={[placeStyle(place), styles.frame, onTop && styles.onTop]}>
    <Animated.View
      testID="sheet"
      style={[
        styles.sheet,
        {borderColor: usePlayers()[seat].color},
        useMotion(RISE),
      ]}>
      {children}
    </Animated.View>
  </Layer>
);

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  onTop: {zIndex: 1},
  sheet: {
    flex: 1,
    borderRadius: radius.panel,
    borderWidth: BORDER,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});

export default SheetFrame;
