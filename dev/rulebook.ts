import type {Rulebook} from '../src/types/rulebook';

// A glob, because the asset may not exist.
const [url] = Object.values(
  import.meta.glob<string>('../assets/rules.json', {
    query: '?url',
    import: 'default',
    eager: true,
  }),
);

export const loadRulebook = async (): Promise<Rulebook> =>
  url
    ? (await fetch(url)).json()
    : (await import('./sampleRulebook')).SAMPLE_RULEBOOK;
