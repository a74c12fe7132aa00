import type {IconName} from '../../../components/Icon';
import {isNearLethal} from '../../../game/elimination';
import {commanderKey} from '../../../game/gauges';
import {COUNTERS} from '../../../game/moves';
import type {Counter} from '../../../game/moves';
import type {Tally} from '../../../game/types';
import type {Attacker} from '../../../wording/attackers';
import {COUNTER_LOOKS} from '../../../wording/terms';

/** A line on the sheet's button: a counter, or the damage from one player's commanders. */
export interface Readout {
  mark: {icon: IconName} | {color: string; labels: string[]};
  values: {testID: string; label: string; value: number; warning: boolean}[];
}

interface Counts extends Record<Counter, number> {
  damage?: Tally['commanderDamage'];
}

const weight = ({values}: Readout): number =>
  Math.max(
    ...values.map(({value, warning}) => (warning ? Number.MAX_VALUE : value)),
  );

/** Where there are more than `most`, the smallest are left to the sheet. */
export const readoutsOf = (
  seat: number,
  counts: Counts,
  owners: Attacker[][],
  most: number,
): Readout[] => {
  const damage = owners.map((attackers): Readout => {
    const [{owner, labels, ownerLabels}] = attackers;
    return {
      mark: {
        color: owner.color,
        labels: attackers.length > 1 ? ownerLabels : labels,
      },
      values: attackers.map(({commander, name}) => {
        const value = counts.damage?.[commanderKey(commander)] ?? 0;
        return {
          testID: `taken-${seat}-${owner.seat}-${commander.commanderIndex}`,
          label: `Damage from ${name}`,
          value,
          warning: isNearLethal('commander', value),
        };
      }),
    };
  });
  const counters = COUNTERS.filter(type => counts[type] > 0).map(
    (type): Readout => {
      const {name, icon} = COUNTER_LOOKS[type];
      const value = counts[type];
      return {
        mark: {icon},
        values: [
          {
            testID: `counter-${seat}-${type}`,
            label: name,
            value,
            warning: isNearLethal(type, value),
          },
        ],
      };
    },
  );
  const all = [...damage, ...counters];
  const kept = [...all].sort((a, b) => weight(b) - weight(a)).slice(0, most);
  return all.filter(readout => kept.includes(readout));
};
