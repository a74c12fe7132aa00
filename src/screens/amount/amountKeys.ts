import type {Size} from '../../geometry';
import {TOUCH} from '../../theme';
import type {KeyGridPlan, PadKey} from './KeyGrid';
import type {Pad} from './usePad';

/** The grid with the largest keys that has this many cells, or else with as many thumb-sized cells as fit. */
export const planKeys = (
  {width, height}: Size,
  wanted: number,
): KeyGridPlan => {
  let best = {
    columns: Math.floor(width / TOUCH),
    rows: Math.floor(height / TOUCH),
  };
  let largest = TOUCH;
  for (let columns = 1; columns <= wanted; columns++) {
    const rows = Math.ceil(wanted / columns);
    const side = Math.min(width / columns, height / rows);
    if (
      side > largest ||
      (side === TOUCH && largest === TOUCH && columns < best.columns)
    ) {
      best = {columns, rows};
      largest = side;
    }
  }
  return {width, height, ...best};
};

/** Each key's id is `testID`, a hyphen and its amount. */
export const amountKeys = (
  testID: string,
  count: number,
  {lethal, marked}: Pad,
  onAmount: (amount: number) => void,
): PadKey[] =>
  Array.from({length: count}, (_, index) => {
    const amount = index + 1;
    const isLethal = lethal.includes(amount);
    return {
      testID: `${testID}-${amount}`,
      text: String(amount),
      label: `${amount}${amount === marked ? ', as before' : ''}${isLethal ? ', lethal' : ''}`,
      tone: isLethal ? 'lethal' : 'number',
      marked: amount === marked,
      onPress: () => onAmount(amount),
    };
  });
