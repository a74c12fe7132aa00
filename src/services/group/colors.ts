import type {Profile} from '../../game/types';
import {PLAYER_COLORS} from '../../playerColors';

/** A different colour for each wish. The first to wish for one gets it, and the rest get those that fewest `owners` have. */
export const shareColors = (
  wishes: readonly (string | undefined)[],
  owners: readonly Profile[],
): string[] => {
  const demand = (hex: string) =>
    owners.filter(({color}) => color === hex).length;
  const spare = PLAYER_COLORS.map(({hex}) => hex)
    .filter(hex => !wishes.includes(hex))
    .sort((one, other) => demand(one) - demand(other));
  let given = 0;
  return wishes.map((wish, index) =>
    wish && wishes.indexOf(wish) === index ? wish : spare[given++],
  );
};
