import {replacedBy} from '../game/corrections';
import {sumOf} from '../game/dice';
import {shiftOf} from '../game/effects';
import {eliminationReason} from '../game/elimination';
import {lifeOf} from '../game/gauges';
import {isChange, isSameMove} from '../game/moves';
import type {Change, Correction, Effect} from '../game/moves';
import {exitOf} from '../game/standings';
import type {TimelineRow} from '../game/timeline';
import type {Entry, Player} from '../game/types';
import {commanderName, nameOf} from './names';
import {
  COUNTER_LOOKS,
  GAIN_NAMES,
  exitCause,
  hitOptionNames,
  signed,
} from './terms';

export interface Description {
  playerId?: string;
  what: string;
  details: string[];
}

type Players = readonly Player[];

const headline = (change: Change, players: Players): string => {
  switch (change.type) {
    case 'commander':
      return `Commander damage ${signed(change.amount)}`;
    case 'eachOpponent':
      return `${change.victimIds.includes(change.playerId) ? 'Everyone' : 'Each opponent'} loses ${change.amount}`;
    case 'drain':
      return `Drain ${change.amount}`;
    case 'double':
      return 'Life doubled';
    case 'halve':
      return 'Life halved';
    case 'swap':
      return `Life swapped with ${nameOf(players, change.otherPlayerId)}`;
    case 'conceded':
      return change.on ? 'Conceded' : 'Rejoined';
    case 'cantLose':
      return `Can’t lose ${change.on ? 'on' : 'off'}`;
    default: {
      const {type, mode, amount} = change;
      const name = type === 'life' ? 'Life' : COUNTER_LOOKS[type].name;
      return `${name} ${mode === 'set' ? `set to ${amount}` : signed(amount)}`;
    }
  }
};

const optionsOf = (change: Change, players: Players): string[] => {
  if (change.type === 'drain') {
    return [`gaining ${GAIN_NAMES[change.gain]}`];
  }
  return change.type === 'commander' && change.amount > 0
    ? hitOptionNames(change, players)
    : [];
};

/** All that was entered, in one line. */
export const summarise = (change: Change, players: Players): string => {
  const from =
    change.type === 'commander'
      ? ` from ${commanderName(players, change)}`
      : '';
  return [
    `${nameOf(players, change.playerId)}: ${headline(change, players)}${from}`,
    ...optionsOf(change, players),
  ].join(', ');
};

const effectLine = (
  {gauge, before, after}: Effect,
  change: Change,
  players: Players,
): string => {
  const arrow = `${before} → ${after}`;
  if (gauge.type === 'commander') {
    return [
      `${arrow} from ${commanderName(players, gauge)}`,
      ...optionsOf(change, players),
    ].join(', ');
  }
  if (change.type === 'commander' && gauge.playerId === change.playerId) {
    return `${gauge.type === 'life' ? 'Life' : 'Poison'} ${arrow}`;
  }
  const isOfSeveral = ['commander', 'eachOpponent', 'drain', 'swap'].includes(
    change.type,
  );
  return isOfSeveral ? `${nameOf(players, gauge.playerId)}: ${arrow}` : arrow;
};

const describeCorrection = (
  entry: Entry,
  correction: Correction,
  players: Players,
): Description => {
  const was = replacedBy(entry, correction);
  const now = correction.change;
  const [wasText, nowText] = [was, now].map(change =>
    change ? summarise(change, players) : '',
  );
  const playerId = (now ?? was)?.playerId;
  if (!now || (was && isSameMove(was, now))) {
    return {
      playerId,
      what: `Correction: ${now ? 'restored' : 'removed'}`,
      details: [wasText],
    };
  }
  return {
    playerId,
    what: 'Correction',
    details: [`Was ${wasText}`, `Now ${nowText}`],
  };
};

export const describeEntry = (entry: Entry, players: Players): Description => {
  const {move, effects} = entry;
  if (isChange(move)) {
    const {playerId} = move;
    const details = effects.map(effect => effectLine(effect, move, players));
    if (
      move.type === 'commander' &&
      entry.inEffect &&
      !shiftOf(effects, lifeOf(playerId))
    ) {
      details.splice(1, 0, `Life stays at ${entry.after[playerId].life}`);
    }
    return {playerId, what: headline(move, players), details};
  }
  if (move.type === 'correction') {
    return describeCorrection(entry, move, players);
  }
  if (move.type === 'dice') {
    const {playerId, diceSides, diceResults} = move;
    return {
      playerId,
      what: `Dice ${diceResults.length}d${diceSides}: ${sumOf(diceResults)}`,
      details: diceResults.length > 1 ? [diceResults.join(' + ')] : [],
    };
  }
  return {what: 'Game reset', details: []};
};

export const describeRow = (
  row: TimelineRow,
  players: Players,
): Description => {
  if (row.type === 'event') {
    return describeEntry(row.entry, players);
  }
  const {entry, playerId} = row;
  const exit = exitOf(entry, playerId);
  const state = eliminationReason(entry.before[playerId])
    ? 'Still out'
    : 'Eliminated';
  return {
    playerId,
    what: exit ? `${state}: ${exitCause(exit, players)}` : 'Back in the game',
    details: [],
  };
};
