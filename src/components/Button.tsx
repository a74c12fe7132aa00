import {StyleSheet} from 'react-native';
import {colors, common, radius, space, type} from '../theme';
import Icon from './Icon';
import type {IconName} from './Icon';
import Label from './Label';
import {useScale} from './scale';
import Tappable from './Tappable';
import type {TappableProps} from './Tappable';

const TONES = {
  primary: {backgroundColor: colors.accent, color: colors.onBright},
  plain: {backgroundColor: colors.raised, color: colors.text},
  danger: {backgroundColor: colors.redWash, color: colors.redText},
};

interface ButtonProps extends TappableProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
}

const Button = ({
  label,
  icon,
  tone = 'plain',
  style,
  ...props
}: ButtonProps) => {
  const {backgroundColor, color} = TONES[tone];
  return (
    <Tappable
      aria-label={label}
      {...props}
      style={[
        common.row,
        styles.button,
        {backgroundColor, minHeight: 48 * useScale()},
        style,
      ]}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Label style={[type.strong, type.centred, common.shrink, {color}]}>
        {label}
      </Label>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});

export default Button;
