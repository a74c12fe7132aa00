import {clamp} from '../../../clamp';
import {between, cellsOf} from '../../../geometry';
import type {Box, Size} from '../../../geometry';
import {TOUCH} from '../../../theme';

/** Where a panel's controls lie, as the seated player sees them. Only `own` can come and go. */
export interface ControlPlan {
  /** What is left for the life total and its labels. */
  main: Box;
  /** Room for the name outside `main`, where there is some between the buttons. */
  header?: Box;
  /** The area of the tiles, and a cell in it for each opponent. Missing where they cannot be thumb-sized. */
  tiles?: {area: Box; cells: Box[]};
  own?: Box;
  sheet: Box;
  lose?: Box;
}

/** Less room than this, and the total no longer rules the panel. */
const LEAST_MAIN = 112;
const READOUTS_WIDTH = 68;
/** The middle of each half stays clear of controls by this much. */
const CLEARANCE = 8;

/** Controls grow more slowly than the panel, which leaves the gain to the life total. */
export const panelScale = ({width, height}: Size): number =>
  clamp((Math.min(width, height * 1.3) / 225) ** 0.6, 1, 1.7);

const inset = ({width, height}: Size): Box => {
  const margin = clamp((Math.min(width, height) - 3 * TOUCH) / 2, 0, 3);
  return between(margin, margin, width - margin, height - margin);
};

/** Tiles in columns on the right. Buttons take their spare cells, or else a rail on the left. */
const beside = (
  panel: Size,
  opponents: number,
  hasOwn: boolean,
): ControlPlan | undefined => {
  const whole = inset(panel);
  const {left, top, height} = whole;
  const right = left + whole.width;
  const scale = panelScale(panel);
  const rows = clamp(Math.floor(height / TOUCH), 1, 3);
  const columns = Math.ceil(opponents / rows);
  const spare = columns > 1 ? columns * rows - opponents : 0;
  const mostTiles = Math.min(
    right - panel.width / 2 - CLEARANCE,
    right - LEAST_MAIN - (spare ? 0 : TOUCH),
  );
  if (columns * TOUCH > mostTiles) {
    return undefined;
  }
  // What the total has no use for goes to the controls.
  const surplus = whole.width - 0.9 * panel.height;
  const hasRail = spare === 0 || surplus >= (2 * columns + 1) * TOUCH;
  const railWidth = clamp(surplus - 2 * columns * TOUCH, TOUCH, 60 * scale);
  const tilesWidth = Math.min(
    mostTiles,
    clamp(
      surplus - (hasRail ? railWidth : 0),
      columns * TOUCH,
      columns * 96 * scale,
    ),
  );
  const block = {left: right - tilesWidth, top, width: tilesWidth, height};
  const rail = cellsOf({left, top, width: railWidth, height}, 1, rows);
  const [sheet, lose, middle] = hasRail
    ? [rail[0], ...rail.slice(1).reverse()]
    : cellsOf(block, columns, rows).slice(opponents).reverse();
  const canSpareRail = block.left - left - railWidth >= LEAST_MAIN - CLEARANCE;
  const ownSlot = hasRail ? middle : canSpareRail && rail[rows - 1];
  const own = (hasOwn && ownSlot) || undefined;

  const tileRows = Math.ceil(opponents / columns);
  const tilesHeight = hasRail
    ? Math.min(height, tileRows * 68 * scale)
    : (height / rows) * tileRows;
  const area = {
    ...block,
    top: hasRail ? (panel.height - tilesHeight) / 2 : top,
    height: tilesHeight,
  };
  return {
    main: between(
      hasRail || own ? left + railWidth : 0,
      0,
      opponents ? area.left : panel.width,
      panel.height,
    ),
    tiles: opponents
      ? {area, cells: cellsOf(area, columns, tileRows)}
      : undefined,
    own,
    sheet,
    lose,
  };
};

/** Buttons along the far edge, and a row of tiles along the near one. */
const stacked = (
  panel: Size,
  opponents: number,
  hasOwn: boolean,
): ControlPlan | undefined => {
  const whole = inset(panel);
  const {left, top, width} = whole;
  const scale = panelScale(panel);
  const depth = Math.min(
    Math.max(56, 48 * scale),
    panel.height / 4 - top - CLEARANCE,
  );
  if (depth < TOUCH || width < Math.max(3, opponents) * TOUCH) {
    return undefined;
  }
  const button = {top, width: Math.min(width / 3, depth * 1.05), height: depth};
  const gap = {
    ...button,
    left: left + button.width,
    width: width - 2 * button.width,
  };
  const isWide = gap.width >= Math.max(2, opponents) * 2 * TOUCH;
  const tilesWidth = Math.min(
    isWide ? gap.width : width,
    opponents * 112 * scale,
  );
  const area = {
    left: (panel.width - tilesWidth) / 2,
    top: top + whole.height - depth,
    width: tilesWidth,
    height: depth,
  };
  const own = isWide
    ? {...button, left, top: area.top}
    : {...button, left: (panel.width - button.width) / 2};
  return {
    main: between(0, top + depth, panel.width, area.top),
    header: isWide ? gap : undefined,
    tiles: opponents ? {area, cells: cellsOf(area, opponents, 1)} : undefined,
    own: hasOwn ? own : undefined,
    sheet: {...button, left},
    lose: {...button, left: left + width - button.width},
  };
};

/** With no room for tiles, the read-outs together are the sheet's button. */
const cramped = (panel: Size): ControlPlan => {
  const width = clamp(panel.width / 2 - CLEARANCE, TOUCH, READOUTS_WIDTH);
  const left = panel.width - width;
  return {
    main: between(0, 0, left, panel.height),
    sheet: {left, top: 0, width, height: panel.height},
  };
};

export const planControls = (
  panel: Size,
  opponents: number,
  hasOwn: boolean,
): ControlPlan =>
  (panel.width < panel.height * 1.3
    ? stacked(panel, opponents, hasOwn)
    : undefined) ??
  beside(panel, opponents, hasOwn) ??
  cramped(panel);
