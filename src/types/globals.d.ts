/** React Native provides these, but its types leave them out. */
declare function queueMicrotask(task: () => void): void;
declare const performance: {now(): number};
