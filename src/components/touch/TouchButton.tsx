import FingerArea from './FingerArea';
import type {AreaProps} from './FingerArea';

interface TouchButtonProps extends AreaProps {
  onPress: () => void;
}

/** A button that works while other players' fingers are on the screen. */
const TouchButton = ({onPress, ...props}: TouchButtonProps) => (
  <FingerArea
    {...props}
    onFinger={() => ({onLift: onPress})}
    onActivate={onPress}
  />
);

export default TouchButton;
