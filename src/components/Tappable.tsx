import {TOUCH, common} from '../theme';
import {useTouchScope} from '../touch/context';
import FingerButton from '../touch/FingerButton';
import type {ButtonBaseProps} from '../touch/FingerButton';
import PlainButton from '../touch/PlainButton';
import {useScale} from './scale';

export type TappableProps = ButtonBaseProps;

/** The base of every ordinary control: thumb-sized, and dimmed while pressed. */
const Tappable = ({style, ...props}: TappableProps) => {
  const Base = useTouchScope().crowded ? FingerButton : PlainButton;
  const least = TOUCH * useScale();
  return (
    <Base
      {...props}
      style={[
        {minWidth: least, minHeight: least},
        style,
        props.disabled && common.disabled,
      ]}
    />
  );
};

export default Tappable;
