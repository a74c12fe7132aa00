import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../theme';

interface FooterProps {
  children: ReactNode;
}

/** Holds a screen's main action in reach, under whatever scrolls. */
const Footer = ({children}: FooterProps) => (
  <View style={styles.footer}>{children}</View>
);

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});

export default Footer;
