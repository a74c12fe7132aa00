import {createHash} from 'node:crypto';
import {existsSync, readdirSync} from 'node:fs';
import {readFile, rename, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {parseRules} from './parse';

const DEFAULTS = {
  file: process.env.RULES_FILE,
  folder: '../shared/data/rules',
  url:
    process.env.RULES_URL ||
    'https://media.wizards.com/2026/downloads/MagicCompRules%2020261106.txt',
  sha256: '524f5195a1e5f54bb13c735edf399ac717a4458e2713f398d1a3e6877186b829',
  asset: 'assets/rules.json',
};
const DOWNLOAD_TIMEOUT_MS = 20_000;

type Sources = typeof DEFAULTS;

const newestIn = (folder: string): string | undefined =>
  (existsSync(folder) ? readdirSync(folder) : [])
    .filter(name => name.endsWith('.txt'))
    .map(name => join(folder, name))
    .sort()
    .pop();

const download = async ({url, sha256}: Sources): Promise<Uint8Array> => {
  const response = await fetch(url, {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`the server answered ${response.status}`);
  }
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (createHash('sha256').update(bytes).digest('hex') !== sha256) {
    throw new Error('its SHA-256 is not that of the pinned edition');
  }
  return bytes;
};

/** Writes the asset and says what it wrote. After a failure the last good asset is still there. */
export const buildRules = async (
  overrides: Partial<Sources> = {},
): Promise<string> => {
  const sources = {...DEFAULTS, ...overrides};
  const {asset, url} = sources;
  const file = sources.file || newestIn(sources.folder);
  try {
    const bytes = await (file ? readFile(file) : download(sources));
    const book = parseRules(
      new TextDecoder('utf-8', {fatal: true}).decode(bytes),
    );
    const draft = `${asset}.${process.pid}`;
    await writeFile(draft, JSON.stringify(book));
    await rename(draft, asset);
    return `Built ${asset}: the rules effective ${book.effectiveDate}.`;
  } catch (error) {
    const {message, cause} = error as Error;
    const reason =
      cause instanceof Error ? `${message} (${cause.message})` : message;
    throw new Error(
      `Could not build the rulebook from ${file ?? url}: ${reason}.\n` +
        'Get the Comprehensive Rules as UTF-8 text from https://magic.wizards.com/rules, then run: RULES_FILE=<path> npm run rules',
    );
  }
};

export const rulesAreBuilt = (): boolean => existsSync(DEFAULTS.asset);
