import {StyleSheet} from 'react-native';
import {colors, common, radius, space, type} from '../../theme';
import Icon from '../Icon';
import type {IconName} from '../Icon';
import Label from '../Label';
import Pips from './Pips';
import Tappable from '../Tappable';
import type {TappableProps} from '../Tappable';

interface PlayerButtonProps extends TappableProps {
  label: string;
  color: string;
  pips?: number;
  icon?: IconName;
  selected?: boolean;
}

/** A player or a commander to pick, on the player's colour. */
const PlayerButton = ({
  label,
  color,
  pips = 0,
  selected,
  icon = selected ? 'check-bold' : undefined,
  style,
  ...props
}: PlayerButtonProps) => (
  <Tappable
    aria-label={label}
    aria-selected={selected}
    {...props}
    style={[
      common.centre,
      styles.button,
      {backgroundColor: color, borderColor: selected ? colors.onPlayer : color},
      style,
    ]}>
    {icon && <Icon name={icon} size={14} color={colors.onPlayer} />}
    <Pips count={pips} />
    <Label numberOfLines={1} style={[type.compact, common.shrink]}>
      {label}
    </Label>
  </Tappable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 2,
  },
});

export default PlayerButton;
