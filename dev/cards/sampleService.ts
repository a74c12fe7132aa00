import {fold} from '../../src/services/text';
import {SAMPLE_CARDS, SAMPLE_RULINGS} from './sampleCards';

const PAGE_SIZE = 20;

type Cards = {id: string; name: string}[];

const matching = (cards: Cards, query: string): Cards =>
  cards.filter(({name}) =>
    fold(query)
      .split(' ')
      .every(word => fold(name).includes(word)),
  );

const searchPage = (url: URL, found: Cards): object => {
  const page = Number(url.searchParams.get('page') ?? 1);
  url.searchParams.set('page', String(page + 1));
  const has_more = page * PAGE_SIZE < found.length;
  return {
    data: found.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    has_more,
    next_page: has_more ? url.href : undefined,
  };
};

const bodyFor = (cards: Cards, url: URL): object | undefined => {
  const [, , endpoint, rulings] = url.pathname.split('/');
  const exact = url.searchParams.get('exact');
  if (exact) {
    return cards.find(({name}) => fold(name) === fold(exact));
  }
  const found = matching(
    cards,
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
      const card = cards.find(({id}) => id === endpoint);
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

/** Answers the real client from these cards. */
export const scryfallOf =
  (cards: Cards) =>
  (url: string): Response => {
    const body = bodyFor(cards, new URL(url));
    return body
      ? Response.json(body)
      : Response.json(
          {object: 'error', code: 'not_found', details: 'No match.'},
          {status: 404},
        );
  };

export const answerAsScryfall = scryfallOf(SAMPLE_CARDS);
