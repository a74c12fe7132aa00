import {StyleSheet} from 'react-native';
import {radius} from '../theme';
import FingerArea from './FingerArea';
import type {AreaProps} from './FingerArea';

interface TouchButtonProps extends AreaProps {
  onPress: () => void;
}

/** A button that works while other players' fingers are on the screen. */
const TouchButton = ({onPress, style, ...props}: TouchButtonProps) => (
  <FingerArea
    {...props}
    onFinger={() => ({onLift: onPress})}
    onActivate={onPress}
    style={[styles.button, style]}
  />
);

const styles = StyleSheet.create({
  button: {borderRadius: radius.control},
});

export default TouchButton;
