import {useImperativeHandle, useState} from 'react';
import type {Ref} from 'react';
import {View} from 'react-native';
import type {StyleProp, ViewProps, ViewStyle} from 'react-native';

/** Counts a finger on or off. */
export type CountFinger = (change: 1 | -1) => void;

export interface PressedViewProps extends ViewProps {
  fingers: Ref<CountFinger>;
  pressedStyle: StyleProp<ViewStyle>;
}

/** Holds its own pressed state, so that a press redraws nothing else. */
const PressedView = ({
  fingers,
  pressedStyle,
  style,
  ...props
}: PressedViewProps) => {
  const [count, setCount] = useState(0);
  useImperativeHandle(
    fingers,
    () => change => setCount(was => was + change),
    [],
  );
  return (
    <View
      collapsable={false}
      {...props}
      style={[style, count > 0 && pressedStyle]}
    />
  );
};

export default PressedView;
