import app from '../../../app.json';
import {Engine} from './engine';
import {Fabric, ROOT_TAG} from './fabric';
import type {Finger, Phase} from './input/finger';
import {Gestures} from './input/gestures';
import {Keyboard} from './input/keyboard';
import {screenReaderModules} from './input/screenReader';
import {scrollTo} from './input/scrolling';
import {Touches} from './input/touches';
import {Camera} from './native/camera';
import {recordingInto} from './native/hostObject';
import type {Call} from './native/hostObject';
import {installModules} from './native/modules';
import {Network} from './native/network';
import {storageModule} from './native/storage';
import type {Databases} from './native/storage';
import {isScroller} from './views';
import type {AppWindow, Platform} from './windows';

export interface Launch {
  /** The path of a Metro release bundle. */
  bundle: string;
  platform: Platform;
  window: AppWindow;
  /** The app writes into this. */
  storage: Databases;
  date: number;
  androidApi: number;
  screenReader?: boolean;
}

/** One run of the app: its bundle, joined to the stand-in native side. */
export class System {
  readonly calls: Call[] = [];
  readonly engine: Engine;
  readonly fabric: Fabric;
  readonly camera: Camera;
  readonly network: Network;
  readonly keyboard: Keyboard;
  readonly touches: Touches;
  private gestures: Gestures;

  constructor({
    bundle,
    platform,
    window,
    storage,
    date,
    androidApi,
    screenReader = false,
  }: Launch) {
    const engine = (this.engine = new Engine(date));
    const host = recordingInto(this.calls, engine);
    const fabric = (this.fabric = new Fabric(engine, platform, window));
    this.camera = new Camera(host);
    this.network = new Network(engine, platform);
    this.keyboard = new Keyboard(engine, fabric);
    this.touches = new Touches(fabric, engine.clock);
    this.gestures = new Gestures(fabric);
    fabric.commands.scrollTo = (view, x, y) => scrollTo(fabric, view, {x, y});
    installModules(engine, fabric, host, {
      ...this.network.modules,
      ...screenReaderModules(engine, screenReader),
      NitroModulesProxy: this.camera.nitroProxy(),
      PlatformConstants: {
        getConstants: () => ({
          reactNativeVersion: {major: 0, minor: 86, patch: 3},
          Version: androidApi,
          osVersion: '26.0',
        }),
      },
      RNAsyncStorage: storageModule(storage),
      RNGestureHandlerModule: this.gestures.module,
    });
    engine.load(bundle);
    engine.run(() =>
      engine.global.RN$AppRegistry.runApplication(app.name, {
        rootTag: ROOT_TAG,
        initialProps: {},
        fabric: true,
      }),
    );
  }

  deliver(phase: Phase, fingers: Finger[]): void {
    this.gestures.deliver(phase, fingers);
    this.touches.deliver(phase, fingers);
  }

  /** Runs all that is due in the next `ms`, and throws if the app reports an error. */
  async run(ms: number): Promise<void> {
    const {engine, fabric} = this;
    const end = engine.clock.now + ms;
    let task: (() => void) | undefined;
    do {
      if (task) {
        engine.run(task);
      }
      await engine.idle();
      if (engine.errors.length > 0) {
        throw new Error(
          `The app reported: ${engine.errors.splice(0).join('\n')}`,
        );
      }
      await fabric.mount();
      const {shown} = fabric;
      this.keyboard.follow(shown);
      // Content that has shrunk pulls its scroll view back.
      shown
        .filter(isScroller)
        .forEach(view => scrollTo(fabric, view, view.scroll));
    } while ((task = engine.clock.advance(end)));
  }
}
