import {readFileSync} from 'node:fs';
import {setImmediate as nextTurn} from 'node:timers/promises';
import vm from 'node:vm';
import {Clock} from './clock';

const ERROR_LEVEL = 3;

// A context with its own microtask queue empties it after each script.
const RUN_MICROTASKS = new vm.Script('');

const scripts = new Map<string, vm.Script>();

/** Compiled once, as a phone's bundle comes precompiled. */
const compile = (filename: string): vm.Script => {
  const script =
    scripts.get(filename) ??
    new vm.Script(readFileSync(filename, 'utf8'), {filename});
  scripts.set(filename, script);
  return script;
};

const processorMs = (): number => {
  const {user, system} = process.cpuUsage();
  return (user + system) / 1000;
};

/** The app's JavaScript thread: a bare context with none of Node's globals, on a virtual clock. */
export class Engine {
  readonly clock = new Clock();
  readonly global = vm.createContext(vm.constants.DONT_CONTEXTIFY, {
    microtaskMode: 'afterEvaluate',
  });
  /** What the app has logged as an error, or reported as an exception. */
  readonly errors: string[] = [];
  /** The processor time that the app's script has taken so far. */
  scriptMs = 0;
  private work: Promise<void>[] = [];

  constructor(private launchedAt: number) {
    Object.assign(this.global, this.clock.globals, {
      TextEncoder,
      RN$Bridgeless: true,
      RN$registerCallableModule: () => {},
      // React Native keeps the engine's promises, so Node hears of unhandled rejections.
      HermesInternal: {hasPromise: () => true},
      nativeLoggingHook: (message: string, level: number) =>
        level >= ERROR_LEVEL && this.errors.push(message),
      Date: new Proxy(this.global.Date, {
        construct: (date, args) =>
          Reflect.construct(date, args.length > 0 ? args : [this.date]),
      }),
    });
    this.global.Date.now = () => this.date;
  }

  get date(): number {
    return this.launchedAt + this.clock.now;
  }

  /** Calls into the app, and runs the microtasks that follow. */
  run(task: () => void): void {
    const start = processorMs();
    task();
    RUN_MICROTASKS.runInContext(this.global);
    this.scriptMs += processorMs() - start;
  }

  load(bundle: string): void {
    const script = compile(bundle);
    this.run(() => script.runInContext(this.global));
  }

  /** Queues a task for the app's thread. */
  later(task: () => void, ms = 0): void {
    this.global.setTimeout(task, ms);
  }

  /** Virtual time stands still until this work of a stand-in is done. */
  hold(work: Promise<void>): void {
    this.work.push(work);
  }

  async idle(): Promise<void> {
    await Promise.all(this.work.splice(0));
    // Node reports unhandled rejections between its turns.
    await nextTurn();
  }

  /** Turns a stand-in's promise into one of the app's, which settles in a task of its own. */
  adopt(promise: Promise<unknown>): unknown {
    type Settle = (outcome: unknown) => void;
    return new this.global.Promise((resolve: Settle, reject: Settle) =>
      this.hold(
        promise.then(
          value => this.later(() => resolve(value)),
          error => this.later(() => reject(error)),
        ),
      ),
    );
  }

  /** Queues a native module's event. */
  emit(name: string, payload?: unknown): void {
    this.later(() => this.global.__rctDeviceEventEmitter.emit(name, payload));
  }
}
