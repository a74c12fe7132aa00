import type {ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {colors, common, space, type} from '../../theme';
import Icon from '../Icon';
import type {IconName} from '../Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

const EmptyState = ({icon, title, detail, children}: EmptyStateProps) => (
  <View style={[common.centre, styles.empty]}>
    <Icon name={icon} size={64} color={colors.placeholder} />
    <Text role="heading" style={[type.title, type.centred]}>
      {title}
    </Text>
    {!!detail && <Text style={[type.caption, type.centred]}>{detail}</Text>}
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  empty: {flexGrow: 1, gap: space.sm, padding: space.xxl},
  actions: {minWidth: 200, gap: space.sm, marginTop: space.sm},
});

export default EmptyState;
