import {common} from '../theme';
import Icon from './Icon';
import type {IconName} from './Icon';
import Tappable from './Tappable';
import type {TappableProps} from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: IconName;
  label: string;
}

const IconButton = ({icon, label, style, ...props}: IconButtonProps) => (
  <Tappable aria-label={label} {...props} style={[common.centre, style]}>
    <Icon name={icon} />
  </Tappable>
);

export default IconButton;
