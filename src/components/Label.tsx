import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';
import {useScale} from './scale';

/** Text that grows with the controls around it. */
const Label = ({style, ...props}: TextProps) => {
  const {fontSize = 16} = StyleSheet.flatten(style) ?? {};
  return <Text {...props} style={[style, {fontSize: fontSize * useScale()}]} />;
};

export default Label;
