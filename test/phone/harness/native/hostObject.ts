import type {Engine} from '../engine';

export interface Call {
  /** Such as `RNHapticFeedback.trigger`. */
  name: string;
  args: unknown[];
}

export type MakeHost = (name: string, members?: object) => object;

/** Makes native objects that record each call. A method with no stand-in does nothing else. */
export const recordingInto =
  (calls: Call[], engine: Engine): MakeHost =>
  (name, members = {}) =>
    new Proxy(members, {
      // Libraries know a JSI host object by this.
      has: () => true,
      get(target, key) {
        const member = Reflect.get(target, key);
        const isMethod =
          key in target
            ? typeof member === 'function'
            : typeof key === 'string' && !/^(then$|toJSON$|__)/.test(key);
        return isMethod
          ? (...args: unknown[]) => {
              calls.push({name: `${name}.${String(key)}`, args});
              const result = member?.(...args);
              return result instanceof Promise ? engine.adopt(result) : result;
            }
          : member;
      },
    });
