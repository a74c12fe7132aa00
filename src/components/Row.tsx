import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, common, radius, space, type} from '../theme';
import Icon from './Icon';
import type {IconName} from './Icon';
import Label from './Label';
import Tappable from './Tappable';
import type {TappableProps} from './Tappable';

export interface RowProps extends TappableProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A chevron unless given. */
  trailing?: ReactNode;
  children?: ReactNode;
}

const Row = ({
  title,
  subtitle,
  icon,
  trailing = <Icon name="chevron-right" color={colors.textMuted} />,
  children,
  style,
  ...props
}: RowProps) => (
  <Tappable {...props} style={[styles.row, style]}>
    {icon && (
      <View style={[common.centre, styles.disc]}>
        <Icon name={icon} color={colors.accent} />
      </View>
    )}
    <View style={styles.text}>
      <Label style={type.strong}>{title}</Label>
      {!!subtitle && <Label style={type.caption}>{subtitle}</Label>}
      {children}
    </View>
    {trailing}
  </Tappable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  disc: {
    width: 48,
    height: 48,
    borderRadius: radius.round,
    backgroundColor: colors.accentWash,
  },
  text: {flex: 1, gap: 2},
});

export default Row;
