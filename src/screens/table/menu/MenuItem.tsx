import {StyleSheet, Text} from 'react-native';
import Icon from '../../../components/Icon';
import type {IconName} from '../../../components/Icon';
import Tappable from '../../../components/Tappable';
import type {TappableProps} from '../../../components/Tappable';
import {colors, common, radius, space, type} from '../../../theme';

interface MenuItemProps extends TappableProps {
  icon: IconName;
  label: string;
}

const MenuItem = ({icon, label, ...props}: MenuItemProps) => (
  <Tappable aria-label={label} {...props} style={[common.centre, styles.item]}>
    <Icon name={icon} size={30} color={colors.accent} />
    <Text style={[type.compact, type.centred]}>{label}</Text>
  </Tappable>
);

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
});

export default MenuItem;
