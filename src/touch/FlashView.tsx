import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {common} from '../theme';
import type {PressedViewProps} from './PressedView';

/** A `PressedView` that costs more to mount, but whose press needs no render at all. */
const FlashView = ({fingers, pressedStyle, ...props}: PressedViewProps) => {
  const opacity = useSharedValue(0);
  const flash = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useImperativeHandle(fingers, () => {
    let count = 0;
    return change => {
      count += change;
      opacity.set(Math.sign(count));
    };
  }, [opacity]);
  return (
    <View collapsable={false} {...props}>
      <Animated.View
        style={[props.style, common.overlay, pressedStyle, flash]}
      />
    </View>
  );
};

export default FlashView;
