import type {Commander, DamageCell, Gauge} from './moves';
import type {Tallies} from './types';

export const commanderKey = (commander: Commander): string =>
  `${commander.sourcePlayerId}/${commander.commanderIndex}`;

export const lifeOf = (playerId: string): Gauge => ({type: 'life', playerId});

export const cellOf = (
  playerId: string,
  {sourcePlayerId, commanderIndex}: Commander,
): DamageCell => ({
  type: 'commander',
  playerId,
  sourcePlayerId,
  commanderIndex,
});

const gaugeKey = (gauge: Gauge): string =>
  gauge.type === 'commander' ? commanderKey(gauge) : gauge.type;

export const isSameGauge = (one: Gauge, other: Gauge): boolean =>
  one.type === other.type &&
  one.playerId === other.playerId &&
  gaugeKey(one) === gaugeKey(other);

export const readGauge = (tallies: Tallies, gauge: Gauge): number =>
  gauge.type === 'commander'
    ? (tallies[gauge.playerId].commanderDamage[commanderKey(gauge)] ?? 0)
    : tallies[gauge.playerId][gauge.type];
