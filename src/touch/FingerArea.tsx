import {
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type {Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {colors, common} from '../theme';
import {trackFingers} from './trackFingers';
import type {FingerTarget} from './trackFingers';

export interface AreaProps extends ViewProps {
  label: string;
  width: number;
  height: number;
  /** Lets a scroll view around the area take the touch. */
  scrolls?: boolean;
}

interface FingerAreaProps extends AreaProps {
  onFinger: FingerTarget['onFinger'];
  /** What a screen reader's double tap does. */
  onActivate: () => void;
}

type SetLit = (lit: boolean) => void;

interface SurfaceProps extends ViewProps {
  light: Ref<SetLit>;
}

const ACTIONS = [{name: 'activate'}];

/** Holds its own flash, so that a press redraws nothing else. */
const Surface = ({light, style, ...props}: SurfaceProps) => {
  const [lit, setLit] = useState(false);
  useImperativeHandle(light, () => setLit, []);
  return (
    <View collapsable={false} {...props} style={[style, lit && styles.lit]} />
  );
};

/**
 * A target that hears each finger on it, whatever other fingers do. React Native's own touches
 * have one responder for the whole app, so this listens through gesture-handler.
 */
const FingerArea = ({
  label,
  width,
  height,
  scrolls,
  onFinger,
  onActivate,
  style,
  ...props
}: FingerAreaProps) => {
  const light = useRef<SetLit>(null);
  const target = useRef<FingerTarget>(null);

  useLayoutEffect(() => {
    target.current = {width, height, onFinger};
    return () => {
      target.current = null;
    };
  }, [width, height, onFinger]);

  const gesture = usePanGesture(
    useMemo(() => trackFingers(target, lit => light.current?.(lit)), []),
  );

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={scrolls ? 'manipulation' : 'none'}>
      <Surface
        light={light}
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={onActivate}
        {...props}
        style={[common.centre, {width, height}, style]}
      />
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  lit: {backgroundColor: colors.flash},
});

export default FingerArea;
