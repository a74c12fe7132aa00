import {wholeText} from './parts';
import type {Part, Place} from './parts';
import {matches, readQuery} from './query';
import {namesIn, topicOf} from './topics';

interface Entry extends Place {
  label: string;
  /** One to a line. */
  names: string;
  text: string;
}

/** Drops case and accents. Folding each text by itself is too slow for the whole book. */
const foldAll = (texts: string[]): string[] => {
  const lower = texts.join('\t').toLowerCase();
  const decomposed = lower.normalize('NFD');
  return (
    decomposed === lower ? lower : decomposed.replace(/[\u0300-\u036f]/g, '')
  ).split('\t');
};

const namesOf = (label: string, topic?: string): string =>
  topic ? [label, ...namesIn(topic), `${label} ${topic}`].join('\n') : label;

const entriesOf = (part: Part): Entry[] => {
  const {id, title, passages} = part;
  const texts = foldAll(passages.map(wholeText));
  const names = foldAll(
    passages.map(passage =>
      namesOf(passage.label ?? '', topicOf(part, passage)),
    ),
  );
  return [
    {part, label: id, names: foldAll([namesOf(id, title)])[0], text: ''},
    ...passages.map(({label = ''}, passageIndex) => ({
      part,
      passageIndex,
      label,
      names: names[passageIndex],
      text: texts[passageIndex],
    })),
  ];
};

const isSubrule = (label: string, rule: string): boolean =>
  label.startsWith(rule) && /^\d[a-z]+$/.test(label.slice(rule.length - 1));

/**
 * What bears the query as its name leads, then its subrules. Whole words follow, then word starts,
 * each in names before texts. The index is made by the first search, even an empty one.
 */
export const createRuleSearch = (
  parts: Part[],
): ((typed: string) => Place[]) => {
  let index: Entry[] | undefined;
  return typed => {
    const entries = (index ??= parts.flatMap(entriesOf));
    const query = readQuery(typed);
    if (!query) {
      return [];
    }
    const [byName, byText] = (['names', 'text'] as const).map(field =>
      query.fragments.reduce(
        (left, fragment) =>
          left.filter(entry => entry[field].includes(fragment)),
        entries,
      ),
    );
    const named = byName.filter(({names}) => query.exact.test(names));
    const ranked = named.concat(
      byName.filter(({names}) => query.nearlyExact.test(names)),
      ...named.map(rule =>
        byText.filter(({label}) => isSubrule(label, rule.label)),
      ),
      ...query.ways.flatMap(way => [
        byName.filter(({names}) => matches(names, way)),
        byText.filter(({text}) => matches(text, way)),
      ]),
    );
    return [...new Set(ranked)];
  };
};
