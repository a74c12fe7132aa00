import {readdirSync} from 'node:fs';
import * as v from 'valibot';
import {StoredCard} from '../../src/services/cards/cardSchemas';
import {createScryfall} from '../../src/services/cards/scryfall';
import {dataPath, readData, realDataTest} from '../support/realData';

const answering = body =>
  createScryfall({
    fetch: async () => Response.json(body, {status: body.status ?? 200}),
    isOnline: async () => true,
    onTraffic: () => {},
  });

const TWO_SIDED = [
  'transform',
  'modal_dfc',
  'double_faced_token',
  'art_series',
  'reversible_card',
];

const expectRead = (card, wire) => {
  const faces = wire.card_faces ?? [wire];
  const pictures = TWO_SIDED.includes(wire.layout) ? faces : [wire];
  expect(card).toMatchObject({
    id: wire.id,
    name: wire.name,
    legalities: wire.legalities,
  });
  expect(
    card.faces.map(face =>
      [
        face.name,
        face.manaCost,
        face.typeLine,
        face.oracleText,
        face.power,
        face.toughness,
        face.loyalty,
        face.defense,
      ].join('|'),
    ),
  ).toEqual(
    faces.map(face =>
      [
        face.name,
        face.mana_cost,
        face.type_line,
        face.oracle_text,
        face.power,
        face.toughness,
        face.loyalty,
        face.defense,
      ].join('|'),
    ),
  );
  expect(
    card.faces
      .filter(face => face.imageNormal)
      .map(face => [face.imageNormal, face.imageArtCrop, face.artist].join()),
  ).toEqual(
    pictures
      .filter(side => side.image_uris)
      .map(side =>
        [side.image_uris.normal, side.image_uris.art_crop, side.artist].join(),
      ),
  );
  expect(
    card.related.filter(
      part =>
        part.id === wire.id ||
        (part.name === wire.name && part.typeLine === wire.type_line),
    ),
  ).toEqual([]);
  const others = (wire.all_parts ?? []).filter(
    part => part.id !== wire.id && !wire.name.includes(part.name),
  );
  expect(card.related.map(part => part.id)).toEqual(
    expect.arrayContaining(others.map(part => part.id)),
  );
  expect(v.parse(StoredCard, JSON.parse(JSON.stringify(card)))).toEqual(card);
};

realDataTest(
  'scryfall/cards.json',
  'all 417 real cards in 24 layouts are read right',
  async () => {
    const wires = JSON.parse(readData('scryfall/cards.json'));
    expect([
      wires.length,
      new Set(wires.map(wire => wire.layout)).size,
    ]).toEqual([417, 24]);
    for (const wire of wires) {
      expectRead(await answering(wire).byId(wire.id), wire);
    }
  },
);

realDataTest(
  'scryfall/responses',
  'every recorded response is read right',
  async () => {
    const checks = {
      autocomplete: async (client, body) =>
        expect(await client.suggest('th')).toEqual(body.data),
      named: async (client, body) =>
        expectRead(await client.named('bolt'), body),
      rulings: async (client, body) =>
        expect(await client.rulings('id')).toEqual(
          body.data.map(({source, comment, published_at}) => ({
            source,
            comment,
            publishedAt: published_at,
          })),
        ),
      error: (client, body) =>
        expect(client.search('q')).rejects.toMatchObject(
          body.status === 404
            ? {failure: 'notFound'}
            : {
                failure: 'refused',
                message: `${body.details}\n${body.warnings[0]}`,
              },
        ),
      async search(client, body) {
        const page = await client.search('q');
        expect([page.cards.length, page.next, page.warnings]).toEqual([
          body.data.length,
          body.next_page,
          body.warnings ?? [],
        ]);
        page.cards.forEach((card, index) => expectRead(card, body.data[index]));
      },
    };
    const files = readdirSync(dataPath('scryfall/responses'));
    expect(files.length).toBeGreaterThanOrEqual(13);
    for (const file of files) {
      const body = JSON.parse(readData(`scryfall/responses/${file}`));
      await checks[file.split('-')[0]](answering(body), body);
    }
  },
);
