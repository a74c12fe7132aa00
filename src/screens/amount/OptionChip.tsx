import {StyleSheet} from 'react-native';
import Icon from '../../components/Icon';
import type {IconName} from '../../components/Icon';
import Label from '../../components/Label';
import Tappable from '../../components/Tappable';
import type {TappableProps} from '../../components/Tappable';
import {colors, common, radius, space, type} from '../../theme';

interface OptionChipProps extends TappableProps {
  label: string;
  icon?: IconName;
  /** Makes it a switch, unless a role is given. */
  on?: boolean;
}

const OptionChip = ({
  label,
  on,
  icon = on ? 'check-bold' : undefined,
  ...props
}: OptionChipProps) => {
  const color = on ? colors.onBright : colors.text;
  return (
    <Tappable
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      aria-label={label}
      {...props}
      style={[common.centre, styles.chip, on && styles.on]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Label
        numberOfLines={1}
        allowFontScaling={false}
        style={[type.compact, common.shrink, {color}]}>
        {label}
      </Label>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flex: 1,
    flexDirection: 'row',
    gap: 2,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  on: {backgroundColor: colors.accent, borderColor: colors.accent},
});

export default OptionChip;
