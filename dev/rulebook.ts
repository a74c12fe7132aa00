import type {Rulebook} from '../src/types/rulebook';
import {SAMPLE_RULEBOOK} from './sampleRulebook';

// A glob, because the asset may not exist.
const [url] = Object.values(
  import.meta.glob<string>('../assets/rules.json', {
    query: '?url',
    import: 'default',
    eager: true,
  }),
);

// In hand before Home is drawn, so that it opens offline as a phone's bundled copy does.
const asset = url && (await (await fetch(url)).blob());

export const loadRulebook = async (): Promise<Rulebook> =>
  asset ? JSON.parse(await asset.text()) : SAMPLE_RULEBOOK;
