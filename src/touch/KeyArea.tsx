import {useImperativeHandle, useRef, useState} from 'react';
import type {ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {contains} from '../geometry';
import type {Box, Point} from '../geometry';
import {common, radius} from '../theme';
import FingerArea from './FingerArea';
import {useLatest} from './useLatest';

export interface Key {
  /** In the area's own frame. */
  box: Box;
  onPress?: () => void;
}

interface KeyAreaProps {
  keys: Key[];
  style: StyleProp<ViewStyle>;
  /** The keys' faces, each a button to a screen reader. */
  children: ReactNode;
}

type Light = (box?: Box) => void;

const Flash = ({ref}: {ref: Ref<Light>}) => {
  const [box, setBox] = useState<Box>();
  useImperativeHandle(ref, () => setBox, []);
  return box ? <View style={[styles.flash, common.flash, box]} /> : null;
};

/** Many buttons behind one listener, which is far quicker to draw than a listener each. */
const KeyArea = ({keys, style, children}: KeyAreaProps) => {
  const light = useRef<Light>(null);
  const latest = useLatest(keys);
  const onFinger = (point: Point) => {
    const index = keys.findIndex(
      key => key.onPress && contains(key.box, point),
    );
    if (index < 0) {
      return {};
    }
    const {box} = keys[index];
    light.current?.(box);
    return {
      box,
      onLeave: () => light.current?.(),
      onLift: () => latest.current[index].onPress?.(),
    };
  };
  return (
    <FingerArea onFinger={onFinger} look={keys.length}>
      <View collapsable={false} style={style}>
        {children}
        <Flash ref={light} />
      </View>
    </FingerArea>
  );
};

const styles = StyleSheet.create({
  flash: {
    position: 'absolute',
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
});

export default KeyArea;
