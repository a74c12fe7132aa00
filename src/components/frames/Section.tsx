import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {colors, common} from '../../theme';
import Label from '../Label';

interface SectionProps {
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const Section = ({label, style, children}: SectionProps) => (
  <View style={[common.stack, style]}>
    <Label role="heading" style={styles.label}>
      {label}
    </Label>
    {children}
  </View>
);

const styles = StyleSheet.create({
  label: {
    color: colors.textMuted,
    fontSize: 13,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
});

export default Section;
