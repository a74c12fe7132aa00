import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';
import {colors, fonts} from '../../theme';

/** Text on the Table is sized to the room it has, so the system's text size does not scale it. */
const FittedText = ({style, ...props}: TextProps) => (
  <Text allowFontScaling={false} {...props} style={[styles.text, style]} />
);

const styles = StyleSheet.create({
  text: {
    color: colors.onPlayer,
    fontFamily: fonts.display,
    includeFontPadding: false,
    userSelect: 'none',
  },
});

export default FittedText;
