import type {RefObject} from 'react';
import {Platform} from 'react-native';
import {State} from 'react-native-gesture-handler';
import type {PanGestureConfig} from 'react-native-gesture-handler';

/** What becomes of one finger after it lands. */
export interface Finger {
  /** It no longer presses the target, for any reason. */
  onLeave?(): void;
  /** It was lifted without having slid off. */
  onLift?(): void;
  /** The system took the touch. */
  onCancel?(): void;
}

export interface FingerTarget {
  width: number;
  height: number;
  onFinger(): Finger;
}

/** In a browser an inactive pan reports no moves outside its view, so it is made to fail there. */
const FAILS_OUTSIDE = Platform.OS === 'web';

/** How far a finger may roll past the edge before it has slid off. */
const SLOP = 6;

/** A pan that never activates, and so never competes with a finger elsewhere. */
export const trackFingers = (
  target: RefObject<FingerTarget | null>,
  onPressedChange: (pressed: boolean) => void,
): PanGestureConfig => {
  const fingers = new Map<number, Finger | undefined>();
  const pressing = new Set<number>();

  const leave = (id: number): boolean => {
    const wasPressing = pressing.delete(id);
    if (wasPressing) {
      fingers.get(id)?.onLeave?.();
      onPressedChange(pressing.size > 0);
    }
    return wasPressing;
  };

  return {
    manualActivation: true,
    runOnJS: true,
    disableReanimated: true,
    shouldCancelWhenOutside: FAILS_OUTSIDE,
    onTouchesDown({changedTouches}) {
      for (const {id} of changedTouches) {
        leave(id);
        fingers.set(id, target.current?.onFinger());
        pressing.add(id);
      }
      onPressedChange(true);
    },
    onTouchesMove({changedTouches}) {
      const {width = 0, height = 0} = target.current ?? {};
      for (const {id, x, y} of changedTouches) {
        if (Math.min(x, y, width - x, height - y) < -SLOP) {
          leave(id);
        }
      }
    },
    onTouchesUp({changedTouches}) {
      for (const {id} of changedTouches) {
        if (leave(id)) {
          fingers.get(id)?.onLift?.();
        }
        fingers.delete(id);
      }
    },
    onTouchesCancel({state}) {
      const slidOff = FAILS_OUTSIDE && state === State.FAILED;
      for (const [id, finger] of fingers) {
        leave(id);
        // Unmounting cancels touches too, but that is not the system taking them.
        if (target.current && !slidOff) {
          finger?.onCancel?.();
        }
      }
      fingers.clear();
    },
  };
};
