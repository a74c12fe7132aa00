import {commandersOf} from './commanders';
import {LETHAL_COMMANDER_DAMAGE, eliminationReason} from './elimination';
import {cellOf, readGauge} from './gauges';
import type {Commander} from './moves';
import {backFrom} from './replay';
import type {
  EliminationReason,
  Entry,
  GameEvent,
  Player,
  Session,
  Tallies,
} from './types';

/** Why a player is out, and since when. */
export interface Exit {
  reason: EliminationReason;
  /** The commander that did it: the first of those that stand at 21. */
  by?: Commander;
  event: GameEvent;
}

export interface Standing {
  player: Player;
  /** From 1. Those who went out together, or are still in together, share a place. */
  place: number;
  exit?: Exit;
}

/** A player's exit as of an entry, if they are out after it. */
export const exitOf = (
  latest: Entry | undefined,
  playerId: string,
): Exit | undefined => {
  const reason = latest && eliminationReason(latest.after[playerId]);
  if (!reason) {
    return undefined;
  }
  const lethalIn = (tallies: Tallies) => (commander: Commander) =>
    readGauge(tallies, cellOf(playerId, commander)) >= LETHAL_COMMANDER_DAMAGE;
  const suspects = Object.keys(latest.after)
    .flatMap(ownerId => commandersOf(ownerId, true))
    .filter(lethalIn(latest.after));
  const exit: Exit = {reason, event: latest.event};
  for (const {event, before, after} of backFrom(latest)) {
    exit.event = event;
    if (reason === 'commander') {
      exit.by = suspects.find(lethalIn(after)) ?? exit.by;
    }
    if (!eliminationReason(before[playerId])) {
      break;
    }
  }
  return exit;
};

/** From the winner to the first player out. */
export const standings = ({game, latest}: Session): Standing[] => {
  const ranked = game.players.map(player => {
    if (player.id === game.winnerPlayerId) {
      return {player, lasted: Infinity};
    }
    const exit = exitOf(latest, player.id);
    return {player, exit, lasted: Number(exit?.event.id ?? Number.MAX_VALUE)};
  });
  return ranked
    .map(({player, exit, lasted}) => ({
      player,
      exit,
      place: 1 + ranked.filter(other => other.lasted > lasted).length,
    }))
    .sort((a, b) => a.place - b.place || a.player.seat - b.player.seat);
};
