import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {hasPartners} from '../../game/commanders';
import {commanderKey} from '../../game/gauges';
import {usePlayers, useSession} from '../../state/hooks';
import {attackersOf} from '../../wording/attackers';
import type {Attacker} from '../../wording/attackers';
import {isolate} from '../../wording/names';
import type {AmountRequest} from './requests';

/** Each player's commanders, by seat. Outside Commander there are none. */
export const useAttackers = (): Attacker[][] => {
  const players = usePlayers();
  const partners = useSession(
    useShallow(({game, tallies}) =>
      game.format === 'commander'
        ? game.players.map(player => hasPartners(tallies, player))
        : undefined,
    ),
  );
  return useMemo(
    () => (partners ? attackersOf(players, partners) : []),
    [players, partners],
  );
};

/** Whether a player has damage from any of these commanders. */
export const useIsHitBy = (
  playerId: string,
  attackers: Attacker[],
): boolean => {
  const keys = attackers.map(({commander}) => commanderKey(commander));
  return useSession(({tallies}) =>
    keys.some(key => tallies[playerId].commanderDamage[key]),
  );
};

/** The commanders of the owner whom a request is about, and the one to name in its title. */
export const attackersIn = (
  attackers: Attacker[][],
  {draft, step}: AmountRequest,
): {partners: Attacker[]; attacker?: Attacker} => {
  if (draft.type !== 'commander') {
    return {partners: []};
  }
  const partners = attackers
    .flat()
    .filter(({owner}) => owner.id === draft.sourcePlayerId);
  const [first] = partners;
  const either = {
    ...first,
    name: isolate(first.owner.name),
    labels: first.ownerLabels,
    pips: 0,
  };
  return {
    partners,
    attacker:
      (step !== 'commander' && partners[draft.commanderIndex]) || either,
  };
};
