import * as v from 'valibot';

const text = v.string();
const maybeText = v.optional(text);

const Face = v.object({
  name: text,
  ...v.entriesFromList(
    [
      'manaCost',
      'typeLine',
      'oracleText',
      'power',
      'toughness',
      'loyalty',
      'defense',
      'imageSmall',
      'imageNormal',
      'imageArtCrop',
      'artist',
    ],
    maybeText,
  ),
});

export const StoredCard = v.object({
  id: text,
  name: text,
  faces: v.pipe(v.array(Face), v.minLength(1)),
  legalities: v.record(text, text),
  related: v.array(v.object({id: text, name: text, typeLine: maybeText})),
});
export const StoredNames = v.array(text);
export const StoredPage = v.object({
  cards: v.array(StoredCard),
  next: maybeText,
  warnings: v.array(text),
});
/** The cards in any entry that has some: a recent list, a look-up or a search. */
export const CardsWithin = v.union([
  v.array(StoredCard),
  v.pipe(
    v.object({value: StoredCard}),
    v.transform(({value}) => [value]),
  ),
  v.pipe(
    v.object({value: StoredPage}),
    v.transform(({value}) => value.cards),
  ),
]);
export const StoredRulings = v.array(
  v.object({publishedAt: text, source: text, comment: text}),
);
export const StoredSearch = v.object({query: text, at: v.number()});
