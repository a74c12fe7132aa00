import {freeId} from './input/finger';
import type {Finger, Phase} from './input/finger';
import {uncoveredMiddle} from './input/hitTest';
import {performAction, performEscape} from './input/screenReader';
import {beginDrag, scrollIntoView, sendScroll} from './input/scrolling';
import {layoutFaults} from './layout/faults';
import {boxInWindow} from './layout/geometry';
import {System} from './system';
import type {Launch} from './system';
import {isHeader, isText, textOf} from './views';
import type {Point, Rect, View} from './views';
import {WINDOWS, dimensionsOf, safeAreaOf} from './windows';
import type {AppWindow} from './windows';

/** A test id, a pattern of test ids, or a view. */
type Query = string | RegExp | View;
/** A view's middle, or a point of the window. */
type Target = Query | Point;

const PRESS_MS = 40;
const DOUBLE_TAP_GAP_MS = 100;
/** Long enough that the next tap is not the second of a double tap. */
const PAUSE_MS = 400;

/** Plays a release bundle as a person would, and reads its screen. */
export class Phone {
  system: System;
  private fingers: Finger[] = [];
  private dragged = new Map<Finger, View>();

  private constructor(readonly launch: Launch) {
    this.system = new System(launch);
  }

  static async open(
    options: Pick<Launch, 'bundle' | 'platform'> & Partial<Launch>,
  ): Promise<Phone> {
    const phone = new Phone({
      window: WINDOWS.usual,
      storage: {},
      androidApi: 36,
      date: Date.UTC(2027, 0, 1),
      ...options,
    });
    await phone.wait();
    return phone;
  }

  /** Kills the app with no warning, and starts it on what it had stored. */
  async relaunch(): Promise<void> {
    const {engine, fabric} = this.system;
    const {window} = fabric;
    this.system = new System({...this.launch, window, date: engine.date});
    this.fingers = [];
    await this.wait();
  }

  wait(ms: number = PAUSE_MS): Promise<void> {
    return this.system.run(ms);
  }

  /** The arguments of each call to a native method, such as `RNHapticFeedback.trigger`. */
  calls(method: string): unknown[][] {
    return this.system.calls
      .filter(({name}) => name === method)
      .map(({args}) => args);
  }

  /** The matches on the top screen, scrolled into view or not. */
  all(query: Query): View[] {
    return this.system.fabric.shown.filter(view =>
      query instanceof RegExp
        ? query.test(view.props.testID ?? '')
        : query === view || query === view.props.testID,
    );
  }

  has(query: Query): boolean {
    return this.all(query).length > 0;
  }

  find(query: Query): View {
    const [view] = this.all(query);
    if (!view) {
      throw new Error(`No ${query} on a screen that reads: ${this.text()}`);
    }
    return view;
  }

  text(query: Query = this.system.fabric.root): string {
    return textOf(this.find(query));
  }

  texts(query: Query): string[] {
    return this.all(query).map(textOf);
  }

  /** The first text that holds these words. */
  withText(words: string): View {
    const found = this.system.fabric.shown.find(
      view => isText(view) && textOf(view).includes(words),
    );
    return this.find(found ?? `"${words}"`);
  }

  /** The name of the top screen's route. */
  get screen(): string {
    const top = this.system.fabric.shown.find(({type}) => type === 'RNSScreen');
    return String(top?.props.screenId).split('-')[0];
  }

  box(query: Query): Rect {
    return boxInWindow(this.find(query));
  }

  layoutFaults(): string[] {
    const {root, window} = this.system.fabric;
    return layoutFaults(root, window);
  }

  /** Where a finger lands. A view is scrolled to, and must not be covered. */
  async aim(target: Target): Promise<Point> {
    if (typeof target === 'object' && 'x' in target) {
      return {x: target.x, y: target.y};
    }
    const {fabric} = this.system;
    const view = this.find(target);
    scrollIntoView(fabric, view);
    await this.wait(0);
    return uncoveredMiddle(fabric.root, view);
  }

  private touch(phase: Phase, fingers: Finger[]): Promise<void> {
    this.system.deliver(phase, fingers);
    return this.wait(0);
  }

  private lift(phase: Phase, fingers: Finger[]): Promise<void> {
    this.fingers = this.fingers.filter(finger => !fingers.includes(finger));
    for (const scroller of fingers.flatMap(f => this.dragged.get(f) ?? [])) {
      sendScroll(this.system.fabric, scroller, 'ScrollEndDrag');
    }
    return this.touch(phase, fingers);
  }

  async down(target: Target): Promise<Finger> {
    const id = freeId(this.fingers.map(finger => finger.id));
    const finger = {...(await this.aim(target)), id};
    this.fingers.push(finger);
    await this.touch('Start', [finger]);
    return finger;
  }

  async move(finger: Finger, target: Target): Promise<void> {
    await this.touch('Move', [Object.assign(finger, await this.aim(target))]);
  }

  up(...fingers: Finger[]): Promise<void> {
    return this.lift('End', fingers);
  }

  /** The system takes these fingers, or all of them. */
  cancel(...fingers: Finger[]): Promise<void> {
    return this.lift('Cancel', fingers.length > 0 ? fingers : this.fingers);
  }

  /** The scroll view under a finger takes it. Detectors hear nothing until `cancel`, which can be late. */
  async beginScroll(finger: Finger, distance = 20): Promise<void> {
    const {fabric, touches} = this.system;
    touches.deliver('Cancel', [finger]);
    this.dragged.set(finger, beginDrag(fabric, finger, distance));
    await this.wait(0);
  }

  /** Presses and lifts, with no pause afterwards. */
  async press(target: Target, ms: number = PRESS_MS): Promise<void> {
    const finger = await this.down(target);
    await this.wait(ms);
    await this.up(finger);
  }

  async tap(...targets: Target[]): Promise<void> {
    for (const target of targets) {
      await this.press(target);
      await this.wait();
    }
  }

  /** The second tap lands on the same point, whatever lies there by then. */
  async doubleTap(target: Target): Promise<void> {
    const point = await this.aim(target);
    await this.press(point);
    await this.wait(DOUBLE_TAP_GAP_MS);
    await this.tap(point);
  }

  /** Taps a field unless it has the focus, and replaces its text. */
  async type(field: Query, text: string): Promise<void> {
    if (this.find(field) !== this.system.keyboard.focused) {
      await this.tap(field);
    }
    this.system.keyboard.replaceText(text);
    await this.wait();
  }

  /** Presses the keyboard's return key. */
  submit(): Promise<void> {
    this.system.keyboard.submit();
    return this.wait();
  }

  /** A screen reader's double tap, or another of the view's actions. */
  async activate(query: Query, actionName = 'activate'): Promise<void> {
    if (!performAction(this.system.fabric, this.find(query), actionName)) {
      // VoiceOver falls back on a touch at the view's middle.
      await this.press(query);
    }
    await this.wait();
  }

  /** VoiceOver's escape gesture, with its focus on a view. */
  escape(query: Query): Promise<void> {
    performEscape(this.system.fabric, this.find(query));
    return this.wait();
  }

  /** Android's back button, which closes the keyboard first, or the back arrow of iOS. */
  back(pauseMs: number = PAUSE_MS): Promise<void> {
    const {engine, fabric, keyboard} = this.system;
    const header = fabric.shown.find(isHeader);
    if (fabric.platform === 'ios') {
      if (!header?.parent || header.props.hidden) {
        throw new Error('This screen has no back arrow');
      }
      fabric.send(header.parent, 'Dismissed', {dismissCount: 1});
    } else if (keyboard.focused) {
      keyboard.focus();
    } else {
      engine.emit('hardwareBackPress', {});
    }
    return this.wait(pauseMs);
  }

  setAppState(state: 'active' | 'inactive' | 'background'): Promise<void> {
    this.system.engine.emit('appStateDidChange', {app_state: state});
    return this.wait(0);
  }

  /** Changes the window under the running app, as split screen does. */
  resize(window: AppWindow): Promise<void> {
    const {engine, fabric} = this.system;
    fabric.window = window;
    engine.emit('didUpdateDimensions', dimensionsOf(window));
    fabric.shown
      .filter(({type}) => type === 'RNCSafeAreaProvider')
      .forEach(view => fabric.send(view, 'InsetsChange', safeAreaOf(window)));
    return this.wait();
  }
}
