import {sumOf} from '../game/dice';
import {findPlayer} from '../game/players';
import type {TimelineEntry} from '../game/timeline';
import type {Player, Shift} from '../game/types';
import {COUNTER_LOOKS, REASON_NAMES, commanderName, signed} from './terms';

export interface EntryDescription {
  player?: Player;
  what: string;
  details: string[];
}

const change = ({before, after}: Shift): string => signed(after - before);
const arrow = ({before, after}: Shift): string => `${before} → ${after}`;

const phrases = (
  entry: TimelineEntry,
  players: readonly Player[],
): string[] => {
  switch (entry.type) {
    case 'life':
      return [`Life ${change(entry)}`, arrow(entry)];
    case 'commander': {
      const {name, partner} = findPlayer(players, entry.sourcePlayerId);
      const pips =
        partner || entry.commanderIndex ? entry.commanderIndex + 1 : 0;
      return [
        `Commander damage ${change(entry)}`,
        `${arrow(entry)} from ${commanderName(name, pips)}`,
        `Life ${signed(entry.before - entry.after)}`,
      ];
    }
    case 'eachOpponent':
    case 'drain': {
      const [{before, after}] = entry.lives;
      return [
        `${entry.type === 'drain' ? 'Drain' : 'Each opponent loses'} ${before - after}`,
        ...entry.lives.map(
          life => `${findPlayer(players, life.playerId).name}: ${arrow(life)}`,
        ),
      ];
    }
    case 'conceded':
      return [entry.on ? 'Conceded' : 'Rejoined'];
    case 'cantLose':
      return [`Can’t lose ${entry.on ? 'on' : 'off'}`];
    case 'eliminated':
      return [`Eliminated: ${REASON_NAMES[entry.reason]}`];
    case 'reset':
      return ['Game reset'];
    case 'dice': {
      const {diceSides, diceResults} = entry;
      const what = `Dice ${diceResults.length}d${diceSides}: ${sumOf(diceResults)}`;
      return diceResults.length > 1 ? [what, diceResults.join(' + ')] : [what];
    }
    default:
      return [
        `${COUNTER_LOOKS[entry.type].name} ${change(entry)}`,
        arrow(entry),
      ];
  }
};

export const describeEntry = (
  entry: TimelineEntry,
  players: readonly Player[],
): EntryDescription => {
  const [what, ...details] = phrases(entry, players);
  return {player: players.find(({id}) => id === entry.playerId), what, details};
};
