import {existsSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';

export const dataPath = name => resolve('../shared/data', name);
export const readData = name => readFileSync(dataPath(name), 'utf8');

/** Whether a test has the real data it needs. It says so when not, and CI allows no such skip. */
export const hasRealData = (path, title) => {
  if (existsSync(path)) {
    return true;
  }
  if (process.env.REQUIRE_REAL_DATA) {
    throw new Error(`"${title}" needs ${path}`);
  }
  process.stderr.write(`Skipped, as ${path} is absent: ${title}\n`);
  return false;
};

export const realDataTest = (name, title, body) =>
  (hasRealData(dataPath(name), title) ? test : test.skip)(title, body);
