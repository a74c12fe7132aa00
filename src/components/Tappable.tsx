import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {TOUCH, common} from '../theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every ordinary control: thumb-sized, and dimmed while pressed. */
const Tappable = ({style, ...props}: TappableProps) => (
  <Pressable
    role="button"
    {...props}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && common.pressed,
      props.disabled && common.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: TOUCH, minHeight: TOUCH},
});

export default Tappable;
