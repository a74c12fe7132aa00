import {clamp} from '../../../clamp';
import type {Size} from '../../../geometry';
import {TOUCH} from '../../../theme';
import {planKeys} from '../../amount/amountKeys';
import type {KeyGridPlan} from '../../amount/KeyGrid';
import {MOST_AMOUNT} from '../../amount/usePad';
import {panelScale} from './controlPlan';

export interface PadPlan {
  header: number;
  keys: KeyGridPlan;
  /** How many amounts have a key. */
  amounts: number;
}

/** Two lines of the smallest text. */
const LEAST_HEADER = 25;
const LEAST_AMOUNTS = 10;
/** More and Close. */
const OTHER_KEYS = 2;

/** A pad in a panel, unless too few amounts would fit. */
export const planPad = (panel: Size): PadPlan | undefined => {
  const rows = Math.floor((panel.height - LEAST_HEADER) / TOUCH);
  const needed = Math.ceil(
    (MOST_AMOUNT + OTHER_KEYS) / Math.floor(panel.width / TOUCH),
  );
  const spare = panel.height - Math.min(rows, needed) * TOUCH;
  const header = Math.min(spare, 38 * panelScale(panel));
  // The keys stand off the panel's edge where that costs none of them.
  const width = panel.width - clamp(panel.width % TOUCH, 0, 6);
  const height = panel.height - header - Math.min(spare - header, 3);
  const keys = planKeys({width, height}, MOST_AMOUNT + OTHER_KEYS);
  const amounts = Math.min(MOST_AMOUNT, keys.columns * keys.rows - OTHER_KEYS);
  return amounts >= LEAST_AMOUNTS ? {header, keys, amounts} : undefined;
};
