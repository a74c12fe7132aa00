import {randomBytes} from 'node:crypto';
import defaultFlags from 'react-native-reanimated/src/featureFlags/staticFlags.json';
import manifest from '../../../../package.json';
import type {Engine} from '../engine';
import type {Fabric} from '../fabric';
import {boxInWindow} from '../layout/geometry';
import type {ShadowNode} from '../views';
import {dimensionsOf, safeAreaOf} from '../windows';
import type {MakeHost} from './hostObject';
import {workletsProxy} from './worklets';

type Modules = Record<string, object>;
type Answer = (...values: unknown[]) => void;

/** Modules whose calls are only recorded. */
const SILENT = [
  'DeviceEventManager',
  'ImageLoader',
  'KeyboardObserver',
  'NativeAnimatedModule',
  'NativeAnimatedTurboModule',
  'NativeReactNativeFeatureFlagsCxx',
  'RNHapticFeedback',
  'RNSModule',
  'ReactNativeKCKeepAwake',
  'SoundManager',
  'StatusBarManager',
  'WebSocketModule',
];

/** Views that have no codegen spec, so that React asks the native side for their props. */
const LEGACY_VIEWS = {
  FastImageView: {NativeProps: {source: 'Map', resizeMode: 'String'}},
  BVLinearGradient: {NativeProps: {colors: 'Array'}},
};

/** As Reanimated's native build sets them. */
const REANIMATED_FLAGS: Record<string, boolean> = {
  ...defaultFlags,
  ...Object(manifest).reanimated?.staticFeatureFlags,
};

const LINKING = {getInitialURL: async () => null, openSettings: async () => {}};

const systemModules = (engine: Engine, fabric: Fabric): Modules => ({
  ...Object.fromEntries(SILENT.map(name => [name, {}])),
  AppState: {getConstants: () => ({initialAppState: 'active'})},
  Appearance: {getColorScheme: () => 'dark'},
  DeviceInfo: {getConstants: () => ({Dimensions: dimensionsOf(fabric.window)})},
  ExceptionsManager: {
    reportException: ({message}: Error) => engine.errors.push(message),
  },
  FastImageView: {getCachePath: async () => ({ok: true, path: '/cache/image'})},
  IntentAndroid: LINKING,
  LinkingManager: LINKING,
  NativeDOMCxx: {
    measure(node: ShadowNode, answer: Answer) {
      const view = fabric.viewOf(node);
      const {x, y, width, height} = boxInWindow(view);
      answer(view.frame.x, view.frame.y, width, height, x, y);
    },
    measureInWindow(node: ShadowNode, answer: Answer) {
      const {x, y, width, height} = boxInWindow(fabric.viewOf(node));
      answer(x, y, width, height);
    },
  },
  RNCSafeAreaContext: {
    getConstants: () => ({initialWindowMetrics: safeAreaOf(fabric.window)}),
  },
  RNGetRandomValues: {
    getRandomBase64: (count: number) => randomBytes(count).toString('base64'),
  },
  SourceCode: {getConstants: () => ({scriptURL: 'file:///main.jsbundle'})},
});

/** Gives the app its native modules. One that is not listed is missing, as if it were not linked. */
export const installModules = (
  engine: Engine,
  fabric: Fabric,
  host: MakeHost,
  {NitroModulesProxy, ...others}: Modules,
): void => {
  const {global} = engine;
  const install = (name: string, members: object) => {
    global[name] = host(name, members);
    return true;
  };
  const modules: Modules = {
    ...systemModules(engine, fabric),
    ...others,
    NitroModules: {
      install() {
        install('NitroModulesProxy', NitroModulesProxy);
      },
    },
    ReanimatedModule: {
      installTurboModule: () =>
        install('__reanimatedModuleProxy', {
          getSettledUpdates: () => [],
          getStaticFeatureFlag: (name: string) => REANIMATED_FLAGS[name],
        }),
    },
    WorkletsModule: {
      installTurboModule: () =>
        install('__workletsModuleProxy', workletsProxy(engine)),
    },
  };
  const resolved = global.Promise.resolve();
  global.nativeModuleProxy = {
    NativeMicrotasksCxx: {
      queueMicrotask: (task: Answer) => resolved.then(task),
    },
  };
  for (const [name, members] of Object.entries(modules)) {
    global.nativeModuleProxy[name] = host(name, {
      getConstants: () => ({}),
      ...members,
    });
  }
  global.__nativeComponentRegistry__hasComponent = () => true;
  global.RN$LegacyInterop_UIManager_getConstants = () => LEGACY_VIEWS;
};
