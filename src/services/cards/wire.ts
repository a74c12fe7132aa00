import * as v from 'valibot';
import type {Card, CardFace, ResultPage, Ruling} from '../../types/card';
import {isToken} from './cardNames';

/** Missing, null and empty all mean that there is none. */
const maybeText = v.pipe(
  v.nullish(v.string(), ''),
  v.transform(text => text || undefined),
);
const listOf = <T extends v.GenericSchema>(item: T) =>
  v.nullish(v.array(item), () => []);

const WireFace = v.object({
  name: v.string(),
  mana_cost: maybeText,
  type_line: maybeText,
  oracle_text: maybeText,
  power: maybeText,
  toughness: maybeText,
  loyalty: maybeText,
  defense: maybeText,
  artist: maybeText,
  image_uris: v.nullish(
    v.object({small: maybeText, normal: maybeText, art_crop: maybeText}),
  ),
});

type Face = v.InferOutput<typeof WireFace>;

const toFace = (face: Face, picture: Face): CardFace => ({
  name: face.name,
  manaCost: face.mana_cost,
  typeLine: face.type_line,
  oracleText: face.oracle_text,
  power: face.power,
  toughness: face.toughness,
  loyalty: face.loyalty,
  defense: face.defense,
  imageSmall: picture.image_uris?.small,
  imageNormal: picture.image_uris?.normal,
  imageArtCrop: picture.image_uris?.art_crop,
  artist: picture.artist,
});

export const WireCard = v.pipe(
  v.object({
    ...WireFace.entries,
    id: v.string(),
    card_faces: listOf(WireFace),
    legalities: v.nullish(v.record(v.string(), v.string()), {}),
    all_parts: listOf(
      v.object({id: v.string(), name: v.string(), type_line: maybeText}),
    ),
  }),
  v.transform((card): Card => ({
    id: card.id,
    name: card.name,
    faces: (card.card_faces.length > 0 ? card.card_faces : [card]).map(
      (face, index) =>
        toFace(face, index === 0 && !face.image_uris ? card : face),
    ),
    legalities: card.legalities,
    // A card lists itself too, often under another printing's id or one face's name.
    // A token of the same name is another card.
    related: card.all_parts
      .filter(
        part =>
          part.id !== card.id &&
          ![card, ...card.card_faces].some(
            self =>
              self.name === part.name &&
              isToken(self.type_line) === isToken(part.type_line),
          ),
      )
      .map(({id, name, type_line}) => ({id, name, typeLine: type_line})),
  })),
);

export const WirePage = v.pipe(
  v.object({
    data: v.array(WireCard),
    has_more: v.nullish(v.boolean()),
    next_page: maybeText,
    warnings: listOf(v.string()),
  }),
  v.transform((page): ResultPage => ({
    cards: page.data,
    next: page.has_more ? page.next_page : undefined,
    warnings: page.warnings,
  })),
);

export const WireNames = v.pipe(
  v.object({data: v.array(v.string())}),
  v.transform(({data}) => data),
);

export const WireRulings = v.pipe(
  v.object({
    data: v.array(
      v.object({
        source: v.string(),
        published_at: v.string(),
        comment: v.string(),
      }),
    ),
  }),
  v.transform(({data}): Ruling[] =>
    data.map(({source, published_at, comment}) => ({
      source,
      publishedAt: published_at,
      comment,
    })),
  ),
);
