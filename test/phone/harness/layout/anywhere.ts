import {fork} from 'node:child_process';
import type {ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {layOut} from './yoga';
import type {Frames, Scene} from './yoga';

let child: ChildProcess | undefined;

const layOutInChild = async (scene: Scene): Promise<Frames> => {
  child ??= fork(join(__dirname, 'child.ts'), {execArgv: ['--import', 'tsx']});
  child.unref();
  child.channel?.ref();
  child.send(scene);
  const [frames] = await once(child, 'message');
  child.channel?.unref();
  return frames;
};

/** Yoga is WebAssembly, which `node --jitless` lacks. There, a child process runs it. */
export const layOutAnywhere =
  typeof WebAssembly === 'undefined' ? layOutInChild : layOut;
