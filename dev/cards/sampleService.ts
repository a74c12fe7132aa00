import {fold} from '../../src/services/text';
import {SAMPLE_CARDS, SAMPLE_RULINGS} from './sampleCards';

const PAGE_SIZE = 20;

const matching = (query: string): typeof SAMPLE_CARDS =>
  SAMPLE_CARDS.filter(({name}) =>
    fold(query)
      .split(' ')
      .every(word => fold(name).includes(word)),
  );

const searchPage = (url: URL, found: typeof SAMPLE_CARDS): object => {
  const page = Number(url.searchParams.get('page') ?? 1);
  url.searchParams.set('page', String(page + 1));
  const has_more = page * PAGE_SIZE < found.length;
  return {
    data: found.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    has_more,
    next_page: has_more ? url.href : undefined,
  };
};

const bodyFor = (url: URL): object | undefined => {
  const [, , endpoint, rulings] = url.pathname.split('/');
  const found = matching(
    url.searchParams.get('q') ?? url.searchParams.get('fuzzy') ?? '',
  );
  switch (endpoint) {
    case 'autocomplete':
      return {data: found.slice(0, PAGE_SIZE).map(({name}) => name)};
    case 'search':
      return found.length > 0 ? searchPage(url, found) : undefined;
    case 'named':
      return found.length === 1 ? found[0] : undefined;
    default: {
      const card = SAMPLE_CARDS.find(({id}) => id === endpoint);
      return card && rulings
        ? {
            data: (SAMPLE_RULINGS[card.name] ?? []).map(comment => ({
              source: 'Tallyward sample',
              published_at: '2026-01-01',
              comment,
            })),
          }
        : card;
    }
  }
};

/** Answers the real client from the sample cards. */
export const answerAsScryfall = (url: string): Response => {
  const body = bodyFor(new URL(url));
  return body
    ? Response.json(body)
    : Response.json(
        {object: 'error', code: 'not_found', details: 'No match.'},
        {status: 404},
      );
};
