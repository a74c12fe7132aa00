import vm from 'node:vm';
import type {Engine} from '../engine';

type Callable = (...args: unknown[]) => unknown;
type Fields = Record<string, Packed>;

/** A value on its way to another thread. */
interface Packed {
  unpack(thread: vm.Context): unknown;
}

const asItIs = (value?: unknown): Packed => ({unpack: () => value});

const unpackFields = (fields: Fields, thread: vm.Context) =>
  Object.fromEntries(
    Object.entries(fields).map(([key, field]) => [key, field.unpack(thread)]),
  );

/**
 * A worklet runs as on a phone: from its own source text and a copy of what it captured, in a
 * context of its own. Only threads that the app makes run, so Reanimated's UI thread moves nothing.
 */
export const workletsProxy = (engine: Engine): object => {
  const originals = new WeakMap<Callable, Callable>();
  const run = (thread: vm.Context, worklet: Packed) =>
    engine.later(() => (worklet.unpack(thread) as Callable)());
  return {
    ...Object.fromEntries(
      'Undefined Boolean Number BigInt String HostObject Map Set Error RegExp TurboModuleLike'
        .split(' ')
        .map(kind => [`createSerializable${kind}`, asItIs]),
    ),
    createSerializableNull: () => asItIs(null),
    createSerializableArray: (items: Packed[]): Packed => ({
      unpack: thread => items.map(item => item.unpack(thread)),
    }),
    createSerializableObject: (fields: Fields): Packed => ({
      unpack: thread => unpackFields(fields, thread),
    }),
    createSerializableWorklet: (fields: Fields): Packed => ({
      unpack(thread) {
        const worklet = unpackFields(fields, thread);
        const {code} = worklet.__initData as {code: string};
        return (worklet._recur = vm.runInContext(code, thread).bind(worklet));
      },
    }),
    createSerializableNonWorkletFunction(original: Callable): Packed {
      const remote = () => {
        throw new Error(`A worklet called ${original.name}, which is not one`);
      };
      originals.set(remote, original);
      return asItIs(remote);
    },
    createShareable: () => asItIs(),
    createSynchronizable: () => asItIs(),
    createWorkletRuntime: () =>
      vm.createContext({
        console: {error: (message: string) => engine.errors.push(message)},
        __serializer: (value: unknown) => value,
        __workletsModuleProxy: {
          scheduleOnRN: (remote: Callable, args: unknown[] = []) =>
            engine.later(() => originals.get(remote)!(...args)),
        },
      }),
    scheduleOnRuntime: run,
  };
};
