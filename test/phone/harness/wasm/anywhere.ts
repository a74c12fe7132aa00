import {fork} from 'node:child_process';
import type {ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {JOBS} from './jobs';

let child: ChildProcess | undefined;
let lastJob: Promise<unknown> = Promise.resolve();

const ask = async (job: unknown[]) => {
  child ??= fork(join(__dirname, 'child.ts'), {execArgv: ['--import', 'tsx']});
  // The child keeps this process alive only while it owes an answer.
  child.unref();
  child.channel?.ref();
  child.send(job);
  const [answer] = await once(child, 'message');
  child.channel?.unref();
  return answer;
};

const inChild = (name: keyof typeof JOBS) => (input: unknown) =>
  (lastJob = lastJob.then(() => ask([name, input])));

/** `node --jitless` has no WebAssembly, so there a child process does the jobs. */
export const {layOut, askScryfall}: typeof JOBS =
  typeof WebAssembly === 'undefined'
    ? {layOut: inChild('layOut'), askScryfall: inChild('askScryfall')}
    : JOBS;
