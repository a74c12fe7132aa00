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

// Fetched at launch, so that it opens offline as a phone's bundled copy does.
const asset = url && fetch(url).then(response => response.blob());

export const loadRulebook = async (): Promise<Rulebook> =>
  asset ? JSON.parse(await (await asset).text()) : SAMPLE_RULEBOOK;
