import {Text} from 'react-native';
import type {TextProps} from 'react-native';
import {type} from '../theme';

/** Text on the Table is sized to the room it has, so the system's text size does not scale it. */
const FittedText = ({style, ...props}: TextProps) => (
  <Text allowFontScaling={false} {...props} style={[type.fitted, style]} />
);

export default FittedText;
