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
import {colors, common} from '../../theme';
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

const ACTIONS = [{name: 'activate'}];

/** Holds its own state, so that a press redraws nothing else. */
const Flash = ({ref}: {ref: Ref<SetLit>}) => {
  const [lit, setLit] = useState(false);
  useImperativeHandle(ref, () => setLit, []);
  return (
    <View collapsable={false} style={[common.overlay, lit && styles.lit]} />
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
  children,
  ...props
}: FingerAreaProps) => {
  const flash = useRef<SetLit>(null);
  const target = useRef<FingerTarget>(null);

  useLayoutEffect(() => {
    target.current = {width, height, onFinger};
    return () => {
      target.current = null;
    };
  }, [width, height, onFinger]);

  const gesture = usePanGesture(
    useMemo(() => trackFingers(target, lit => flash.current?.(lit)), []),
  );

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={scrolls ? 'manipulation' : 'none'}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={onActivate}
        collapsable={false}
        {...props}
        style={[common.centre, styles.area, {width, height}, style]}>
        <Flash ref={flash} />
        {children}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  area: {overflow: 'hidden'},
  lit: {backgroundColor: colors.flash},
});

export default FingerArea;
