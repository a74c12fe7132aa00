/** The recogniser repeats its last result until it has a new one, so nearer frames prove nothing. */
const SAMPLE_GAP_MS = 400;
const MATCHES_NEEDED = 3;

/** Returns a function that is given each frame's title key, if any, and says whether it has held steady. */
export const watchForSteadyTitle = (): ((key?: string) => boolean) => {
  let last = {key: '', matches: 0, at: 0};
  return (key = '') => {
    const at = performance.now();
    if (key !== last.key) {
      last = {key, matches: 1, at};
    } else if (at - last.at >= SAMPLE_GAP_MS) {
      last = {key, matches: last.matches + 1, at};
    }
    return key !== '' && last.matches >= MATCHES_NEEDED;
  };
};
