export const DIE_SIDES = [4, 6, 8, 10, 12, 20] as const;
export const MAX_DICE = 10;

const BYTE_VALUES = 256;

/** Bytes past the last whole multiple of `sides` would favour the low faces, so they are drawn again. */
export const rollDice = (
  sides: number,
  count: number,
  randomBytes: (count: number) => Uint8Array,
): number[] => {
  const fairBelow = BYTE_VALUES - (BYTE_VALUES % sides);
  const results: number[] = [];
  while (results.length < count) {
    for (const byte of randomBytes(count - results.length)) {
      if (byte < fairBelow) {
        results.push((byte % sides) + 1);
      }
    }
  }
  return results;
};

export const sumOf = (results: readonly number[]): number =>
  results.reduce((sum, result) => sum + result, 0);
