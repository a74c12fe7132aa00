import {ancestry} from '../views';
import type {Point, Rect, View} from '../views';

type Step = Record<string, number | string>;

/** Applies one step of a transform or, with a `sign` of -1, takes it back. */
const applyStep = ({x, y}: Point, step: Step, sign: 1 | -1): Point => {
  const [[kind, value]] = Object.entries(step);
  const [across, down] = [!kind.endsWith('Y'), !kind.endsWith('X')];
  if (/^rotateZ?$/.test(kind)) {
    const unit = `${value}`.endsWith('deg') ? Math.PI / 180 : 1;
    const angle = parseFloat(`${value}`) * unit * sign;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    return {x: x * cos - y * sin, y: x * sin + y * cos};
  }
  if (/^translate[XY]$/.test(kind) && typeof value === 'number') {
    return across ? {x: x + value * sign, y} : {x, y: y + value * sign};
  }
  if (kind.startsWith('scale')) {
    const factor = Number(value) ** sign;
    return {x: across ? x * factor : x, y: down ? y * factor : y};
  }
  throw new Error(`Cannot apply the transform ${kind}: ${value}`);
};

export const middleOf = ({frame}: View): Point => ({
  x: frame.width / 2,
  y: frame.height / 2,
});

const plus = (a: Point, b: Point): Point => ({x: a.x + b.x, y: a.y + b.y});
const minus = (a: Point, b: Point): Point => ({x: a.x - b.x, y: a.y - b.y});

/** Where a view's middle, about which it turns, lies in its parent. */
const pivotOf = (view: View): Point =>
  minus(plus(view.frame, middleOf(view)), view.parent?.scroll ?? {x: 0, y: 0});

const toParent = (point: Point, view: View): Point =>
  plus(
    pivotOf(view),
    (view.props.transform ?? []).reduceRight<Point>(
      (moved, step) => applyStep(moved, step, 1),
      minus(point, middleOf(view)),
    ),
  );

const fromParent = (point: Point, view: View): Point =>
  plus(
    middleOf(view),
    (view.props.transform ?? []).reduce<Point>(
      (moved, step) => applyStep(moved, step, -1),
      minus(point, pivotOf(view)),
    ),
  );

export const toWindow = (point: Point, view: View): Point =>
  ancestry(view).reduce(toParent, point);

export const fromWindow = (point: Point, view: View): Point =>
  ancestry(view).reduceRight(fromParent, point);

export const boundsOf = ({frame}: View): Rect => ({...frame, x: 0, y: 0});

/** The upright box, in the view's parent, around a part of the view. */
export const boxInParent = ({x, y, width, height}: Rect, view: View): Rect => {
  const corners = [x, x + width].flatMap(across =>
    [y, y + height].map(down => toParent({x: across, y: down}, view)),
  );
  const xs = corners.map(corner => corner.x);
  const ys = corners.map(corner => corner.y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return {
    x: left,
    y: top,
    width: Math.max(...xs) - left,
    height: Math.max(...ys) - top,
  };
};

export const boxInWindow = (view: View): Rect =>
  ancestry(view).reduce(boxInParent, boundsOf(view));
