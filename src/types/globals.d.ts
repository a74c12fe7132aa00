// React Native and Hermes provide these, but their types leave them out.
declare function queueMicrotask(task: () => void): void;
declare const performance: {now(): number};
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
