import {useRef} from 'react';
import {Pressable} from 'react-native';
import {common} from '../theme';
import {useSurface} from './context';
import type {ButtonBaseProps} from './FingerButton';
import type {TapRun} from './tapRuns';

/** A button for screens that one person uses. */
const PlainButton = ({onPress, style, ...props}: ButtonBaseProps) => {
  const {touches, surfaces} = useSurface(props['aria-checked']);
  const landed = useRef<TapRun>(undefined);
  return (
    <Pressable
      role="button"
      {...props}
      onPressIn={({nativeEvent: {pageX: x, pageY: y}}) => {
        landed.current = touches.runs.land({x, y}, surfaces);
      }}
      onPress={() => {
        // A screen reader presses without landing.
        const run = landed.current;
        landed.current = undefined;
        if (run) {
          touches.runs.act(run, () => onPress?.());
        } else {
          onPress?.();
        }
      }}
      style={({pressed}) => [style, pressed && common.pressed]}
    />
  );
};

export default PlainButton;
