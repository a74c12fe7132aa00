import type {ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {colors, common} from '../theme';

interface SectionProps {
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const Section = ({label, style, children}: SectionProps) => (
  <View style={[common.stack, style]}>
    <Text role="heading" style={styles.label}>
      {label}
    </Text>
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
