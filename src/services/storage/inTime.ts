const PATIENCE_MS = 3000;

export class NoAnswer extends Error {}

/** Fails if storage has not answered soon. The work itself cannot be stopped, and may finish later. */
export const inTime = <T>(work: Promise<T>): Promise<T> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new NoAnswer()), PATIENCE_MS);
    work.then(resolve, reject).then(() => clearTimeout(timer));
  });
