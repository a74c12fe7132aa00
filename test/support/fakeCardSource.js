import {CardError} from '../../src/services/cards/cardError';

export const RECORDS = ['Kettle Bolt', 'Puddle Oracle'].map((name, index) => ({
  id: `card-${index}`,
  name,
  faces: [{name, manaCost: '{1}', typeLine: 'Instant'}],
  legalities: {modern: 'legal'},
  related: [],
}));

/** A CardSource over fixed records. Set `delay`, `offline` or `error` on it at any time. */
export const fakeCardSource = () => {
  const matching = text =>
    RECORDS.filter(({name}) => name.toLowerCase().includes(text.toLowerCase()));
  const serve = find =>
    jest.fn(async subject => {
      if (source.delay) {
        await new Promise(resolve => setTimeout(resolve, source.delay));
      }
      if (source.offline || source.error) {
        throw source.error ?? new CardError('unavailable');
      }
      return find(subject) || Promise.reject(new CardError('notFound'));
    });
  const source = {
    suggest: serve(text => matching(text).map(({name}) => name)),
    search: serve(
      query => matching(query).length && {cards: matching(query), warnings: []},
    ),
    named: serve(name => matching(name)[0]),
    exactly: serve(name => RECORDS.filter(card => card.name === name)),
    byId: serve(id => RECORDS.find(card => card.id === id)),
    rulings: serve(() => [
      {source: 'wotc', publishedAt: '2026-01-01', comment: 'It works.'},
    ]),
  };
  return source;
};
