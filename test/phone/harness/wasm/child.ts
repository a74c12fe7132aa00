import {JOBS} from './jobs';

process.on('message', async ([name, input]: [keyof typeof JOBS, never]) =>
  process.send?.(await JOBS[name](input)),
);
