import {drawCard} from './sampleArt';

/** Cards made up for the preview: name | cost | type | text | size. A line that starts with "+" is a back face. */
const CARD_TABLE = `
Kettle Bolt|{R}|Instant|Kettle Bolt deals 2 damage to target creature. Untap a Food you control.
Bolt of Borrowed Silk|{1}{W}|Enchantment — Aura|Enchanted creature gets +0/+3 and has ward {1}.
Boltwright Apprentice|{1}{R}|Creature — Goblin Artificer|When this creature enters, create a Wind-Up Beetle token.|2/1
Deadbolt Gargoyle|{4}|Artifact Creature — Gargoyle|Defender, flying|1/6
Unbolt the Cellar|{2}{B}|Sorcery|Each player returns a Rat card from their graveyard to the battlefield.
Wind-Up Beetle||Token Artifact Creature — Insect||1/1
The Tallykeeper|{2}{W}{U}|Legendary Creature — Sphinx Advisor|Whenever a life total becomes a multiple of five, scry 1.|3/5
Marrow Duchess|{3}{B}{B}|Legendary Creature — Skeleton Noble|At the beginning of your end step, each opponent with an even life total loses 3 life.|4/4
Old Thistleback|{4}{G}{G}|Legendary Creature — Boar|Trample. Old Thistleback can't be blocked by Walls.|7/7
Ember, Left Hand|{1}{R}|Legendary Creature — Elemental|Partner with Cinder, Right Hand|2/2
Cinder, Right Hand|{2}{B}|Legendary Creature — Elemental|Partner with Ember, Left Hand|3/2
The Wandering Cartographer|{2}{G}{U}|Legendary Planeswalker|+1: Look at the top two cards of your library. Put a land from among them into your hand.|4
Lamplighter Novice|{W}|Creature — Human|At the beginning of your upkeep, if you gained life last turn, transform this creature.|1/1
+Beacon Warden||Creature — Human Cleric|Vigilance, lifelink|3/3
Siege of the Pantry|{2}{R}|Battle — Siege|When this battle enters, each player sacrifices a Food.|5
+Well-Fed Ogre||Creature — Ogre|Menace|5/4
Café Duelist|{W/U}{W/U}|Creature — Human Rogue|First strike. When this creature blocks, draw a card, then discard a card.|2/1
Ferryman's Excuse|{1}{U}|Instant|Return target tapped creature and a land you control to their owners' hands.
Tidal Bookkeeping|{X}{U}{U}|Sorcery|Draw X cards, then put a card from your hand on the bottom of your library.
Puddle Oracle|{U}|Creature — Frog Wizard|{T}: Each player looks at the top card of their library.|0/2
Second Opinion Sprite|{2}{U}|Creature — Faerie|Flash, flying. When this creature enters, reroll a die.|2/1
Gravel Tithe|{B}|Sorcery|Target player mills a card for each land they control.
Moth-Eaten Crown|{2}|Artifact — Equipment|Equipped creature is legendary and gets +1/-1. Equip {1}
Compost Colossus|{10}|Artifact Creature — Golem|This spell costs {1} less to cast for each Plant card in your graveyard.|9/9
Abacus of Grudges|{3}|Artifact|Whenever a commander deals damage to you, put a charge counter on this artifact.
Hedge Parliament|{3}{G}|Enchantment|Plants you control may vote.
Acorn Avalanche|{2}{G}{G}|Sorcery|Acorn Avalanche deals 1 damage to each creature with flying for each Forest you control.
Mossy Doorman|{1}{G}|Creature — Treefolk|Reach. Other Treefolk you control enter untapped.|1/4
Picnic Truce|{1}{W}|Instant|End the combat phase. Each player creates a Food token.
Chimney Drake|{3}{R}|Creature — Drake|Flying. This creature attacks each combat if you control a Wall.|3/3
Crooked Tollbridge||Land|{T}: Add {C}. An opponent may pay 1 life to untap this land.
Orchard at Low Tide||Land|This land enters tapped unless it is your first turn. {T}: Add {G} or {U}.
`;

const FORMATS = [
  'standard',
  'pioneer',
  'modern',
  'legacy',
  'vintage',
  'commander',
];
const STATUSES = [
  'not_legal',
  'legal',
  'legal',
  'banned',
  'restricted',
  'legal',
  'legal',
];

const toFace = (line: string) => {
  const [name, mana_cost, type_line, oracle_text, size = ''] = line.split('|');
  const [power, toughness] = size.split('/');
  return {
    name,
    mana_cost,
    type_line,
    oracle_text,
    ...(toughness
      ? {power, toughness}
      : {[type_line.startsWith('Battle') ? 'defense' : 'loyalty']: size}),
    artist: 'Tallyward',
    image_uris: drawCard(name, mana_cost, type_line),
  };
};

const entries = CARD_TABLE.trim()
  .split(/\n(?!\+)/)
  .map((text, index) => {
    const faces = text.split('\n+').map(toFace);
    const part = {
      id: `sample-${index}`,
      name: faces.map(face => face.name).join(' // '),
      type_line: faces[0].type_line,
    };
    return {text, faces, part};
  });

/** In Scryfall's wire shape. */
export const SAMPLE_CARDS = entries.map(({text, faces, part}, index) => ({
  ...(faces.length > 1 ? {card_faces: faces} : faces[0]),
  ...part,
  legalities: Object.fromEntries(
    FORMATS.map((format, offset) => [
      format,
      STATUSES[(index + offset) % STATUSES.length],
    ]),
  ),
  all_parts: entries
    .filter(
      other => text.includes(other.part.name) || other.text.includes(part.name),
    )
    .map(other => other.part),
}));

export const SAMPLE_RULINGS: Partial<Record<string, string[]>> = {
  'Kettle Bolt': [
    'You may cast it with no Food on the battlefield.',
    'If its target has gone, nothing untaps.',
  ],
  'The Tallykeeper': ['Zero is a multiple of five.'],
};
