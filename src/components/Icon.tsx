import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';
import type {StyleProp, TextStyle} from 'react-native';
import {colors} from '../theme';
import {useScale} from './scale';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  style?: StyleProp<TextStyle>;
}

const Icon = ({name, size = 24, color = colors.text, style}: IconProps) => (
  <MaterialDesignIcons
    name={name}
    size={size * useScale()}
    color={color}
    style={style}
    aria-hidden
  />
);

export default Icon;
