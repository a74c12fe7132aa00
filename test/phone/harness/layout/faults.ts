import {
  ancestry,
  clips,
  descendants,
  isDetector,
  isInput,
  isScroller,
  isSpoken,
  isText,
  nameOf,
  textOf,
} from '../views';
import type {Rect, Size, View} from '../views';
import type {AppWindow} from '../windows';
import {boundsOf, boxInParent} from './geometry';
import {measureText} from './text';

/** Rounding to pixels moves an edge by less than this. */
const TOLERANCE = 1;
const CONTROL_ROLES = /^(button|link|tab|radio|switch|checkbox|adjustable)$/;

const sizeText = ({width, height}: Size) =>
  `${Math.round(width)}×${Math.round(height)}`;
const rectText = (rect: Rect) =>
  `${sizeText(rect)} at ${Math.round(rect.x)},${Math.round(rect.y)}`;

/** A span of text has no box of its own. */
const hasBox = (view: View) => !ancestry(view.parent).some(isText);

const isControl = (view: View): boolean =>
  (isInput(view) ||
    (!!view.parent && isDetector(view.parent)) ||
    CONTROL_ROLES.test(`${view.props.role ?? view.props.accessibilityRole}`)) &&
  hasBox(view) &&
  isSpoken(view);

const holds = (outer: Rect, inner: Rect): boolean =>
  Math.min(
    inner.x - outer.x,
    inner.y - outer.y,
    outer.x + outer.width - inner.x - inner.width,
    outer.y + outer.height - inner.y - inner.height,
  ) > -TOLERANCE;

const isEmpty = ({width, height}: Size) =>
  !(Math.min(width, height) >= TOLERANCE);

/** One line may be taller than its box, as a font leaves room above and below its letters. */
const wrapsOutOfBox = (text: View): boolean =>
  measureText(text, text.frame.width).height >
  Math.max(text.frame.height, measureText(text, Infinity).height) + TOLERANCE;

/** Follows a part of a view outwards, to the first thing that cuts it. */
const clipping = (
  part: Rect,
  view: View,
  window: AppWindow,
): string | undefined => {
  const box = boxInParent(part, view);
  const {parent} = view;
  if (!parent) {
    const {width, height, top, bottom} = window;
    const safe = {x: 0, y: top, width, height: height - top - bottom};
    return holds(safe, box)
      ? undefined
      : `${rectText(box)} leaves the safe area, ${rectText(safe)}`;
  }
  const scrolls = isScroller(parent);
  const [room, needed] = scrolls ? [view, part] : [parent, box];
  if (clips(parent) && !holds(boundsOf(room), needed)) {
    return `${rectText(needed)} leaves a view of ${sizeText(room.frame)}`;
  }
  if (!scrolls) {
    return clipping(box, parent, window);
  }
  if (isEmpty(parent.frame)) {
    return `its scroll view is ${sizeText(parent.frame)}`;
  }
  // It is scrolled as near to the middle as the content allows.
  const scrolled = {...part};
  for (const [axis, side] of [
    ['x', 'width'],
    ['y', 'height'],
  ] as const) {
    const shown = parent.frame[side];
    scrolled[side] = Math.min(part[side], shown);
    const wanted = part[axis] - (shown - scrolled[side]) / 2;
    scrolled[axis] -= Math.max(0, Math.min(wanted, view.frame[side] - shown));
  }
  return clipping(scrolled, parent, window);
};

const faultOf = (view: View, window: AppWindow): string | undefined => {
  const {frame, props} = view;
  if (props.fontSize != null && !(props.fontSize > 0)) {
    return `has a font size of ${props.fontSize}`;
  }
  if (
    props.aspectRatio &&
    Math.abs(frame.width - frame.height * props.aspectRatio) >
      TOLERANCE * Math.max(1, props.aspectRatio)
  ) {
    const height = frame.width / props.aspectRatio;
    return `is ${sizeText(frame)}, not ${sizeText({...frame, height})}`;
  }
  const control = isControl(view);
  if ((control || (isText(view) && textOf(view).trim())) && isEmpty(frame)) {
    return `has no size: ${sizeText(frame)}`;
  }
  if (isText(view) && wrapsOutOfBox(view)) {
    return `wraps out of its box, ${sizeText(frame)}`;
  }
  const cut = control && clipping(boundsOf(view), view, window);
  return cut ? `is clipped: ${cut}` : undefined;
};

/** A sentence for each view that a phone would cut, squeeze to nothing, stretch or refuse to draw. */
export const layoutFaults = (root: View, window: AppWindow): string[] =>
  descendants(root).flatMap(view => {
    const fault = faultOf(view, window);
    return fault ? `${nameOf(view)} ${fault}` : [];
  });
