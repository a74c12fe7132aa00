import {fromWindow, middleOf, toWindow} from '../layout/geometry';
import {ancestry, clips, isDetector, isText, nameOf} from '../views';
import type {Point, View} from '../views';

const STACKING_PROPS =
  /^(accessible|accessibilityElementsHidden|accessibilityViewIsModal|importantForAccessibility|nativeID|transform|shadowColor|elevation|removeClippedSubviews|on.*(Responder|Touch|Pointer|Click).*)$/;
const DRAWING_PROPS = /^(backgroundColor|border.*Width|boxShadow|testID)$/;

const hasProp = ({props}: View, names: RegExp): boolean =>
  Object.entries(props).some(([name, value]) => value && names.test(name));

/** Other views hand their children to their parent, as in ViewShadowNode.cpp. */
const keepsChildren = (view: View): boolean => {
  const {collapsable, opacity, zIndex, pointerEvents} = view.props;
  return (
    view.type !== 'RCTView' ||
    isDetector(view.parent!) ||
    collapsable === false ||
    (opacity ?? 1) !== 1 ||
    zIndex != null ||
    pointerEvents === 'none' ||
    pointerEvents === 'box-only' ||
    clips(view) ||
    hasProp(view, STACKING_PROPS)
  );
};

/** A view that only lays out its children does not exist on a phone, so it stops no touch. */
const nativeChildren = (view: View): View[] =>
  view.children.flatMap(child =>
    keepsChildren(child)
      ? child
      : [
          ...(hasProp(child, DRAWING_PROPS) ? [child] : []),
          ...nativeChildren(child),
        ],
  );

const zIndexOf = (view: View): number =>
  (isDetector(view) ? view.children[0] : view)?.props.zIndex ?? 0;

const covers = (view: View, point: Point): boolean => {
  const {x, y} = fromWindow(point, view);
  const {width, height} = view.frame;
  const {hitSlop} = view.props;
  const inside = {left: x, top: y, right: width - x, bottom: height - y};
  return (['left', 'top', 'right', 'bottom'] as const).every(
    edge =>
      inside[edge] >=
      -((typeof hitSlop === 'number' ? hitSlop : hitSlop?.[edge]) ?? 0),
  );
};

/** The view that takes a touch at a point of the window. A touch falls through views that are not solid. */
export const viewAt = (
  view: View,
  point: Point,
  isSolid: (view: View) => boolean = () => true,
): View | undefined => {
  const {pointerEvents} = view.props;
  const inside = covers(view, point);
  if (pointerEvents === 'none' || (clips(view) && !inside)) {
    return undefined;
  }
  if (pointerEvents !== 'box-only' && keepsChildren(view) && !isText(view)) {
    const topFirst = nativeChildren(view)
      .sort((a, b) => zIndexOf(a) - zIndexOf(b))
      .reverse();
    for (const child of topFirst) {
      const found = viewAt(child, point, isSolid);
      if (found) {
        return found;
      }
    }
  }
  return inside && pointerEvents !== 'box-none' && isSolid(view)
    ? view
    : undefined;
};

/** A view's middle in the window. It throws if a touch there would go to something else. */
export const uncoveredMiddle = (root: View, view: View): Point => {
  const point = toWindow(middleOf(view), view);
  const top = viewAt(root, point);
  if (!top || !(ancestry(top).includes(view) || ancestry(view).includes(top))) {
    const place = top ? `under ${nameOf(top)}` : 'outside the window';
    throw new Error(`${nameOf(view)} lies ${place}`);
  }
  return point;
};
