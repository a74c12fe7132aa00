import {SAMPLE_CARDS} from '../../dev/cards/sampleCards';
import {layoutsFor} from '../../src/seating/layouts';
import {
  add,
  cell,
  counter,
  crowdedGame,
  playAll,
  sampleSetup,
} from './sampleGames';

export const seatsOf = players => [...Array(players).keys()];

/** Each number of players with each of its layouts. */
export const SEATINGS = [1, 2, 3, 4, 5, 6].flatMap(players =>
  layoutsFor(players).map(({id}) => [players, id]),
);

const ARTWORK = {
  artUrl: SAMPLE_CARDS[0].image_uris.art_crop,
  artist: 'Maximiliana Featherstonehaugh',
};

const REGULARS = [
  {name: 'Samantha', ...ARTWORK},
  {
    name: 'Sam',
    partner: true,
    commanders: ['Ember, Left Hand', 'Cinder, Right Hand'],
  },
  {name: 'Sarah', commanders: ['The Wandering Cartographer', ''], ...ARTWORK},
  {name: 'W'.repeat(20)},
  {name: '', partner: true},
  {name: 'Éowyn 🐉'},
];

/** Names that start alike, named commanders, every keyword, and players near lethal. */
export const midGame = (count, layout) => {
  const setup = sampleSetup(count, {layout});
  const players = setup.players.map((one, seat) => ({
    ...one,
    ...REGULARS[seat],
  }));
  const moves = seatsOf(count).flatMap(seat => [
    add(cell(seat + 1, ((seat + 1) % count) + 1), 18 - 3 * seat),
    add(counter(seat + 1, 'poison'), seat + 3),
    {
      type: 'keywords',
      sourcePlayerId: `p${seat + 1}`,
      commanderIndex: 0,
      keywords: {lifelink: true, infect: seat === 1, toxic: 2},
    },
  ]);
  return playAll({...setup, players}, moves).game;
};

export const fullestGame = (count, layout) => {
  const game = crowdedGame(count, layout);
  return {...game, players: game.players.map(one => ({...one, ...ARTWORK}))};
};

export const namesIn = ({players}) =>
  players
    .flatMap(({name, commanders = []}) => [name, ...commanders])
    .filter(Boolean);
