import {Platform} from 'react-native';
import {State} from 'react-native-gesture-handler';
import type {PanGestureConfig} from 'react-native-gesture-handler';
import {contains, distance} from '../geometry';
import type {Box, Point} from '../geometry';
import type {TouchScope} from './context';
import {FINGERTIP} from './tapRuns';
import type {Finger, Press} from './touches';

export interface PlacedFinger extends Finger {
  /** Where it has to stay. Without this, that is within a fingertip of where it landed. */
  box?: Box;
}

interface Tracked {
  press: Press;
  landedAt: Point;
  box?: Box;
}

/** How far a finger may roll past the edge before it has slid off. */
const SLOP = 6;

/** A pan that never activates, and so never competes with a finger elsewhere. */
export const trackFingers = (
  {touches, surfaces, scrolls}: TouchScope,
  onFinger: (point: Point) => PlacedFinger,
): PanGestureConfig => {
  const fingers = new Map<number, Tracked>();
  // In a browser an inactive pan reports no moves outside its view, so it is made to fail there.
  const failsOutside = Platform.OS === 'web' && !scrolls;

  const follow = (touch: Point & {id: number}): void => {
    const finger = fingers.get(touch.id);
    const isOff =
      finger &&
      (finger.box
        ? !contains(finger.box, touch, SLOP)
        : distance(finger.landedAt, touch) > FINGERTIP);
    if (isOff) {
      finger.press.slideOff();
    }
  };
  const drop = (press?: Press): void => {
    press?.slideOff();
    press?.lift();
  };

  return {
    manualActivation: true,
    runOnJS: true,
    disableReanimated: true,
    shouldCancelWhenOutside: failsOutside,
    onTouchesDown({changedTouches}) {
      for (const {id, x, y, absoluteX, absoluteY} of changedTouches) {
        drop(fingers.get(id)?.press);
        const landedAt = {x, y};
        let finger: PlacedFinger | undefined;
        const press = touches.press(
          {x: absoluteX, y: absoluteY},
          surfaces,
          () => (finger = onFinger(landedAt)),
        );
        fingers.set(id, {press, landedAt, box: finger?.box});
      }
    },
    onTouchesMove({changedTouches}) {
      changedTouches.forEach(follow);
    },
    onTouchesUp({changedTouches}) {
      for (const touch of changedTouches) {
        follow(touch);
        fingers.get(touch.id)?.press.lift();
        fingers.delete(touch.id);
      }
    },
    onTouchesCancel({state}) {
      const slidOff = failsOutside && state === State.FAILED;
      fingers.forEach(({press}) => (slidOff ? drop(press) : press.cancel()));
      fingers.clear();
    },
  };
};
