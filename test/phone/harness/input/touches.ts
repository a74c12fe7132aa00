import type {Clock} from '../clock';
import type {Fabric} from '../fabric';
import {fromWindow} from '../layout/geometry';
import type {View} from '../views';
import type {Finger, Phase} from './finger';
import {viewAt} from './hitTest';

/** React Native's own touch events, which drive `Pressable`. */
export class Touches {
  private targets = new Map<Finger, View>();

  constructor(
    private fabric: Fabric,
    private clock: Clock,
  ) {}

  deliver(phase: Phase, fingers: Finger[]): void {
    const {fabric, targets} = this;
    if (phase === 'Start') {
      for (const finger of fingers) {
        // Android gives every later finger to the first one's view: JSTouchDispatcher.kt.
        const [first] = fabric.platform === 'android' ? targets.values() : [];
        targets.set(finger, first ?? viewAt(fabric.root, finger));
      }
    }
    const changed = [...targets].filter(([finger]) => fingers.includes(finger));
    if (phase === 'End' || phase === 'Cancel') {
      fingers.forEach(finger => targets.delete(finger));
    }
    const touches = [...targets].map(this.describe);
    const changedTouches = changed.map(this.describe);
    for (const view of new Set(changed.map(([, target]) => target))) {
      fabric.send(view, `Touch${phase}`, {
        ...changedTouches.find(({target}) => target === view.tag),
        touches,
        changedTouches,
      });
    }
  }

  private describe = ([finger, view]: [Finger, View]) => {
    const {x, y} = fromWindow(finger, view);
    return {
      identifier: finger.id,
      target: view.tag,
      pageX: finger.x,
      pageY: finger.y,
      locationX: x,
      locationY: y,
      timestamp: this.clock.now,
    };
  };
}
