import {commandersOf} from '../game/commanders';
import type {Commander} from '../game/moves';
import type {Player} from '../game/types';
import {commanderName, isNameShared, labelsOf} from './names';

/** A commander, as it is shown. */
export interface Attacker {
  commander: Commander;
  owner: Player;
  /** For a sentence: "Tymna the Weaver", or "Sam’s second commander". */
  name: string;
  /** For a tight place, from the longest to the shortest: "Tymna the Weaver", "Tymna", "T". */
  labels: string[];
  /** The same for its owner. */
  ownerLabels: string[];
  /** One or two for partners that share a label; otherwise none. */
  pips: number;
}

/** Each player's commanders, by seat. */
export const attackersOf = (
  players: readonly Player[],
  partners: readonly boolean[],
): Attacker[][] => {
  const all = players.flatMap(owner =>
    commandersOf(owner.id, partners[owner.seat]).map(commander => {
      const own = owner.commanders?.[commander.commanderIndex];
      const label =
        own && !isNameShared(players, owner.id, own) ? own : owner.name;
      return {commander, owner, label};
    }),
  );
  // An owner's label can stand beside another player's commander's.
  const labels = labelsOf([
    ...all.map(({label}) => label),
    ...players.map(({name}) => name),
  ]);
  const attackers = all.map(({commander, owner, label}, index): Attacker => {
    const hasTwin = all.some(
      (other, place) =>
        place !== index && other.owner === owner && other.label === label,
    );
    return {
      commander,
      owner,
      name: commanderName(players, commander),
      labels: labels[index],
      ownerLabels: labels[all.length + owner.seat],
      pips: hasTwin ? commander.commanderIndex + 1 : 0,
    };
  });
  return players.map(player => attackers.filter(({owner}) => owner === player));
};
