import type {Fabric} from '../fabric';
import {fromWindow} from '../layout/geometry';
import {ancestry, isDetector, isInput, isText} from '../views';
import type {View} from '../views';
import {freeId} from './finger';
import type {Finger, Phase} from './finger';
import {viewAt} from './hitTest';

const EVENT_TYPE = {Start: 1, Move: 2, End: 3, Cancel: 4};
const STATE = {undetermined: 0, failed: 1, began: 2, cancelled: 3};

interface Config {
  enabled?: boolean;
  needsPointerData?: boolean;
}

/** On Android a touch falls through a view with no background: GestureHandlerOrchestrator.kt. */
const stopsAndroidTouch = (view: View): boolean =>
  view.props.backgroundColor != null ||
  isText(view) ||
  isInput(view) ||
  (!!view.parent && isDetector(view.parent));

/** Gesture-handler's touch events. A gesture begins and ends with its fingers, but none is recognised. */
export class Gestures {
  private configs = new Map<number, Config>();
  /** Each detector's fingers, with the ids it knows them by. */
  private tracked = new Map<View, Map<Finger, number>>();

  readonly module: object = {
    getModuleId: () => 0,
    installUIRuntimeBindings: () => true,
    setGestureHandlerConfig: (tag: number, config: Config) =>
      this.configs.set(tag, config),
    updateGestureHandlerConfig: (tag: number, changes: Config) =>
      this.configs.set(tag, {...this.configs.get(tag), ...changes}),
    dropGestureHandler: (tag: number) => this.configs.delete(tag),
  };

  constructor(private fabric: Fabric) {}

  deliver(phase: Phase, fingers: Finger[]): void {
    const {shown} = this.fabric;
    if (phase === 'Start') {
      fingers.forEach(finger => this.track(finger));
    }
    for (const [detector, ids] of this.tracked) {
      const changed = fingers.filter(finger => ids.has(finger));
      if (!shown.includes(detector) || (changed.length && phase === 'Cancel')) {
        this.send(detector, 'Cancel', [...ids.keys()]);
      } else if (changed.length) {
        this.send(detector, phase, changed);
      }
    }
  }

  private get android(): boolean {
    return this.fabric.platform === 'android';
  }

  private track(finger: Finger): void {
    const isSolid = this.android ? stopsAndroidTouch : undefined;
    const touched = viewAt(this.fabric.root, finger, isSolid);
    for (const detector of ancestry(touched).filter(isDetector)) {
      const ids = this.tracked.get(detector) ?? new Map<Finger, number>();
      // On iOS each detector numbers its own fingers from 0.
      ids.set(finger, this.android ? finger.id : freeId([...ids.values()]));
      this.tracked.set(detector, ids);
    }
  }

  private send(detector: View, phase: Phase, changed: Finger[]): void {
    const ids = this.tracked.get(detector)!;
    // So a transform on the detector's own child turns x and y on Android alone.
    const origin = this.android ? detector.children[0] : detector;
    const describe = (finger: Finger) => ({
      id: ids.get(finger),
      ...fromWindow(finger, origin),
      absoluteX: finger.x,
      absoluteY: finger.y,
    });
    const allTouches = [...ids.keys()].map(describe);
    const changedTouches = changed.map(describe);
    const begins = phase === 'Start' && ids.size === changed.length;
    if (phase === 'End' || phase === 'Cancel') {
      changed.forEach(finger => ids.delete(finger));
    }
    const oldState = begins ? STATE.undetermined : STATE.began;
    let state = STATE.began;
    if (ids.size === 0) {
      state = phase === 'End' ? STATE.failed : STATE.cancelled;
      this.tracked.delete(detector);
    }
    for (const handlerTag of detector.props.handlerTags as number[]) {
      const config = this.configs.get(handlerTag);
      if (!config || config.enabled === false) {
        continue;
      }
      if (config.needsPointerData) {
        this.fabric.send(detector, 'GestureHandlerTouchEvent', {
          handlerTag,
          state: phase === 'Cancel' ? state : oldState,
          eventType: EVENT_TYPE[phase],
          numberOfTouches: ids.size,
          pointerType: 0,
          changedTouches,
          allTouches,
        });
      }
      if (state !== oldState) {
        this.fabric.send(detector, 'GestureHandlerStateChange', {
          handlerTag,
          state,
          oldState,
          handlerData: changedTouches[0],
        });
      }
    }
  }
}
