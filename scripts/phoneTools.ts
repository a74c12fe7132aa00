import {execFileSync} from 'node:child_process';

export const OUT = 'build/phone';

export const run = (...[command, ...args]: string[]): string =>
  execFileSync(command, args, {encoding: 'utf8', maxBuffer: 2 ** 26});

export const reactNative = (args: string): string =>
  run(process.execPath, 'node_modules/react-native/cli.js', ...args.split(' '));
