import fc from 'fast-check';
import {PLAYER_COLORS} from '../../src/playerColors';
import {
  lineUp,
  rename,
  resize,
  swapSeats,
} from '../../src/services/group/draft';
import {profileOf} from '../../src/services/group/people';
import {startGame} from '../../src/state/startGame';
import {createStores} from '../../src/state/stores';
import {fakeDevice} from '../support/fakeDevice';
import {memoryStorage} from '../support/memoryStorage';
import FORMAT_1 from './format-1.json';

const HEXES = PLAYER_COLORS.map(({hex}) => hex);
const artwork = id => ({
  artCardId: id && `card-${id}`,
  artName: id && `Card ${id}`,
  artUrl: id && `https://art.example/${id}.jpg`,
  artist: id && `Painter ${id % 2}`,
});
const SAMS = {
  color: HEXES[9],
  partner: true,
  commanders: ['Ash', 'Elm'],
  ...artwork(1),
};
const OTHER = {
  color: HEXES[10],
  partner: false,
  commanders: ['Oak', ''],
  ...artwork(2),
};
const bare = name => ({name, color: expect.any(String), partner: false});

/** What a field holds as it is cleared and typed into. */
const keystrokes = name => [
  '',
  ...[...name].map((_, last, keys) => keys.slice(0, last + 1).join('')),
];

const openNight = async (stored = {}) => {
  const gameStorage = memoryStorage(stored);
  let stores;
  const arrange = (change, ...details) =>
    stores.group.update(change(stores.group.getState(), ...details));
  const game = () => stores.games.getState().session.game;
  const night = {
    async relaunch() {
      await stores?.suspend();
      stores = createStores(fakeDevice({gameStorage}));
      await stores.load();
    },
    type: (seat, name) =>
      keystrokes(name).forEach(text => arrange(rename, seat, text)),
    swap: (seat, other) => arrange(swapSeats, seat, other),
    resize: count => arrange(resize, count),
    lineUp: () => lineUp(stores.group.getState()).map(profileOf),
    players: () => game().players.map(profileOf),
    start(...names) {
      names.forEach((name, seat) => night.type(seat, name));
      startGame(stores, stores.group.getState(), {
        format: 'commander',
        startingLife: 40,
      });
      return night.players();
    },
    rematch() {
      stores.games.dispatch({type: 'finish', outcome: {result: 'draw'}});
      stores.games.start(game());
      return night.players();
    },
    choose: (seat, changes) =>
      stores.games.dispatch({
        type: 'profile',
        playerId: `p${seat + 1}`,
        changes,
      }),
    typeAtTable: (seat, name) =>
      keystrokes(name).forEach(text => night.choose(seat, {name: text})),
  };
  await night.relaunch();
  return night;
};

/** Sam and Ann have chosen everything; Bo and the fourth seat nothing. */
const afterOneGame = async (name = 'Sam') => {
  const night = await openNight();
  night.start(name, 'Ann', 'Bo');
  night.choose(0, SAMS);
  night.choose(1, OTHER);
  return night;
};

describe('on New game', () => {
  test.each([
    ['Sam', 'Sam'],
    ['Sam', '  sAM '],
    ['Mary Ann', 'maryann'],
    ['Mary Ann', 'Mary\u00A0 Ann'],
    ["D'Arcy", 'D’Arcy'],
    ['Zoë', 'ZOE\u0308'],
    ['Zoë', 'Zoe'],
    ['Sam', 'Ｓａｍ'],
    ['Weiß', 'WEISS'],
    ['Işık', 'IŞIK'],
    ['Jo ❤', 'Jo ❤\uFE0F'],
    ['דנה', '\u200Fדנה'],
  ])('what %s chose follows %j to another seat', async (name, typed) => {
    const night = await afterOneGame(name);
    const [eve, , , sam] = night.start('Eve', 'Ann', 'Bo', typed);
    expect(sam).toMatchObject(SAMS);
    expect(eve).toEqual(bare('Eve'));
  });

  test('someone who sat out many games has everything back', async () => {
    const night = await afterOneGame();
    for (let guest = 0; guest < 100; guest++) {
      night.start(`Guest ${guest}`);
    }
    await night.relaunch();
    expect(night.start('Sam')[0]).toEqual({name: 'Sam', ...SAMS});
  });

  test('typing through a name takes nothing from it, even across a relaunch', async () => {
    const night = await afterOneGame();
    night.start('Eve');
    night.type(2, 'Sam');
    await night.relaunch();
    expect(night.lineUp()[2]).toEqual({name: 'Sam', ...SAMS});
    expect(night.start('Eve', 'Ann', 'Samantha')[2]).toEqual(bare('Samantha'));
    expect(night.start('Sam')[0]).toEqual({name: 'Sam', ...SAMS});
  });

  test('an unnamed seat keeps what it had when named, through a known name too', async () => {
    const night = await afterOneGame();
    night.start('Eve');
    night.choose(3, artwork(3));
    night.type(3, 'Samantha');
    expect(night.start()[3]).toEqual({
      name: 'Samantha',
      color: HEXES[3],
      partner: false,
      ...artwork(3),
    });
  });

  test('a swap moves everything, named or not', async () => {
    const night = await afterOneGame();
    night.choose(3, artwork(3));
    const [sam, ann, bo, unnamed] = night.players();
    night.swap(0, 3);
    expect(night.start()).toEqual([
      {...unnamed, name: 'Player 1'},
      ann,
      bo,
      sam,
    ]);
  });

  test('two who swap by retyping keep their own, though only an accent parts them', async () => {
    const night = await afterOneGame('Ánn');
    const [first, second] = night.players();
    expect(night.start('Ann', 'Ánn').slice(0, 2)).toEqual([second, first]);
  });

  test('what was entered outlasts a return to the game, and gains what is chosen there', async () => {
    const night = await afterOneGame();
    night.swap(0, 1);
    night.type(2, 'Eve');
    night.resize(3);
    night.choose(0, artwork(5));
    expect(night.start()).toEqual([
      {name: 'Ann', ...OTHER},
      {name: 'Sam', ...SAMS, ...artwork(5)},
      bare('Eve'),
    ]);
  });

  test('a seat out of use gives its player up, and comes back unnamed', async () => {
    const night = await afterOneGame();
    night.resize(1);
    expect(night.start('Ann')).toEqual([{name: 'Ann', ...OTHER}]);
    night.resize(3);
    expect(night.start()).toEqual([
      {name: 'Ann', ...OTHER},
      bare('Player 2'),
      bare('Bo'),
    ]);
  });

  test('two players of one name each keep their own', async () => {
    const night = await afterOneGame();
    night.swap(0, 2);
    expect(night.start('Sam', 'Eve').slice(0, 3)).toEqual([
      bare('Sam'),
      bare('Eve'),
      {name: 'Sam', ...SAMS},
    ]);
    night.choose(0, OTHER);
    night.swap(0, 1);
    expect(night.start().slice(1, 3)).toMatchObject([OTHER, SAMS]);
    expect(night.start('Eve', 'Sam', 'Bo')[1]).toMatchObject(OTHER);
    expect(night.start('Sam').slice(0, 2)).toMatchObject([SAMS, OTHER]);
  });
});

describe('a name changed at the table', () => {
  test('takes the panel with it, and leaves the old name as it was', async () => {
    const night = await afterOneGame();
    night.typeAtTable(0, 'Annabel');
    night.choose(0, artwork(5));
    expect(night.start().slice(0, 2)).toEqual([
      {name: 'Annabel', ...SAMS, ...artwork(5)},
      {name: 'Ann', ...OTHER},
    ]);
    expect(night.start('Sam', 'Anna').slice(0, 2)).toEqual([
      {name: 'Sam', ...SAMS},
      bare('Anna'),
    ]);
  });

  test('to a known name costs that player nothing, after a rematch too', async () => {
    const night = await afterOneGame();
    night.start('Eve');
    night.typeAtTable(0, 'Sam');
    expect(night.rematch()[0]).toEqual(bare('Sam'));
    night.choose(0, {color: HEXES[11]});
    expect(night.start()[0]).toEqual({name: 'Sam', ...SAMS, color: HEXES[11]});
  });

  test('claims what its seat chose in this game while unnamed', async () => {
    const night = await afterOneGame();
    night.start('Eve');
    night.choose(3, artwork(5));
    await night.relaunch();
    night.typeAtTable(3, 'Sam');
    expect(night.start()[3]).toEqual({name: 'Sam', ...SAMS, ...artwork(5)});
  });

  test('is not settled half-way by another player’s choice', async () => {
    const night = await afterOneGame();
    night.start('Eve');
    night.choose(3, artwork(5));
    night.typeAtTable(3, 'Sam');
    night.choose(1, {partner: true});
    night.typeAtTable(3, 'Samantha');
    const [sam, , , samantha] = night.start('Sam');
    expect([sam, samantha]).toMatchObject([SAMS, artwork(5)]);
  });

  test('by two who trade places gives each their own next time', async () => {
    const night = await afterOneGame();
    night.typeAtTable(0, 'Ann');
    night.typeAtTable(1, 'Sam');
    expect(night.start().slice(0, 2)).toMatchObject([OTHER, SAMS]);
  });
});

describe('colours', () => {
  test('one that two chose stays for a rematch; in a new game the later player borrows another', async () => {
    const night = await afterOneGame();
    night.choose(1, {color: SAMS.color});
    const chosen = night.players();
    expect(night.rematch()).toEqual(chosen);
    night.swap(0, 1);
    expect(night.start().map(({color}) => color)).toEqual(
      [0, 9, 2, 3].map(index => HEXES[index]),
    );
    expect(night.start('Ann', 'Eve')[0].color).toBe(SAMS.color);
  });

  test('a newcomer leaves the colour of whoever sits out free for their return', async () => {
    const night = await afterOneGame();
    const bo = night.players()[2];
    const eve = night.start('Sam', 'Ann', 'Eve')[2];
    const [first, , third] = night.start('Bo');
    expect([first, third]).toEqual([bo, eve]);
  });
});

test.each([
  ['on New game', night => night.type(1, 'Eve')],
  ['at the table', night => night.typeAtTable(1, 'Eve')],
])(
  'a player stored by 1.0 is remembered when replaced %s',
  async (_, replace) => {
    const night = await openNight(FORMAT_1);
    const {profiles} = JSON.parse(FORMAT_1.group).data;
    expect(night.lineUp()).toEqual(profiles.slice(0, 3));
    replace(night);
    night.start();
    expect(night.start('Zoë 🐉')[0]).toEqual(profiles[1]);
  },
);

describe('through any night of renames, swaps and games', () => {
  const NAMES = ['', 'Al', 'Alex', 'Alexa', 'Sam', 'Samantha', 'Zoë', "D'Arcy"];
  const SPELLINGS = [
    name => name,
    name => ` ${name.toUpperCase().normalize('NFD').replace("'", '’')} `,
  ];
  const seat = fc.nat(5);
  const naming = {
    seat,
    name: fc.constantFrom(...NAMES),
    spell: fc.constantFrom(...SPELLINGS),
  };
  const changes = fc.oneof(
    fc.record({color: fc.constantFrom(...HEXES.slice(0, 7))}),
    fc.record({partner: fc.boolean()}),
    fc.nat(3).map(id => ({commanders: [`Elder ${id}`, '']})),
    fc.constantFrom(undefined, 1, 2, 3).map(artwork),
  );
  const steps = fc.array(
    fc.oneof(
      ...Object.entries({
        type: naming,
        typeAtTable: naming,
        choose: {seat, changes},
        swap: {seat, other: seat},
        resize: {seat},
        start: {},
        rematch: {},
        relaunch: {},
      }).map(([kind, details]) =>
        fc.record({kind: fc.constant(kind), ...details}),
      ),
    ),
    {minLength: 40, maxLength: 80},
  );
  const whoIs = ({name}) =>
    NAMES.find(
      known =>
        known &&
        !known.localeCompare(name.replace('’', "'"), 'en', {
          sensitivity: 'base',
        }),
    );
  const belongings = ({name, color, ...rest}) => rest;

  /** Plays the steps beside a plain record of what each name chose. No game has a name twice. */
  const playOut = async script => {
    const night = await openNight();
    const owned = new Map();
    let unclaimed = [];
    const claim = (player, at) => {
      const name = whoIs(player);
      if (name) {
        owned.set(name, {...(owned.get(name) ?? player), ...unclaimed[at]});
        unclaimed[at] = {};
      }
    };
    const begin = kind => {
      night.players().forEach(claim);
      unclaimed = [];
      night[kind]().forEach(claim);
      return night.players();
    };
    const atTable = step => step.seat % night.players().length;
    const inDraft = at => at % night.lineUp().length;
    const moves = {
      relaunch: night.relaunch,
      resize: step => night.resize(step.seat + 1),
      type: step => night.type(inDraft(step.seat), step.spell(step.name)),
      swap: step => night.swap(inDraft(step.seat), inDraft(step.other)),
      typeAtTable(step) {
        if (!night.players().map(whoIs).includes(step.name)) {
          night.typeAtTable(atTable(step), step.spell(step.name));
        }
      },
      choose(step) {
        const at = atTable(step);
        const before = JSON.stringify(night.players());
        night.choose(at, step.changes);
        if (JSON.stringify(night.players()) !== before) {
          unclaimed[at] = {...unclaimed[at], ...step.changes};
          claim(night.players()[at], at);
        }
      },
      rematch() {
        const before = night.players();
        expect(begin('rematch')).toEqual(before);
      },
      start() {
        night
          .lineUp()
          .map(whoIs)
          .forEach((name, at, names) => {
            if (name && names.indexOf(name) < at) {
              night.type(at, '');
            }
          });
        const shown = night.lineUp();
        const players = begin('start');
        const colors = players.map(({color}) => color);
        expect(colors).toEqual([...new Set(shown.map(({color}) => color))]);
        expect(players.map(belongings)).toEqual(shown.map(belongings));
        for (const player of players.filter(whoIs)) {
          const own = owned.get(whoIs(player));
          expect(belongings(player)).toEqual(belongings(own));
          const wearer = players[colors.indexOf(own.color)];
          expect(owned.get(whoIs(wearer)).color).toBe(own.color);
        }
      },
    };
    night.start();
    for (const step of [...script, {kind: 'start'}]) {
      await moves[step.kind](step);
    }
  };

  test('every name starts with what it chose, and no two players with one colour', () =>
    fc.assert(fc.asyncProperty(steps, playOut), {seed: 12, numRuns: 30}));
});
