import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';
import {colors} from '../theme';
import {useScale} from './scale';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

const Icon = ({name, size = 24, color = colors.text}: IconProps) => (
  <MaterialDesignIcons
    name={name}
    size={size * useScale()}
    color={color}
    aria-hidden
  />
);

export default Icon;
