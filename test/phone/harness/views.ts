import type {Point, Size} from '../../../src/geometry';

export type {Point, Size};

export interface Rect extends Point, Size {}

/** Props as the native side gets them: styles are flattened in, and a handler is `true`. */
export interface Props {
  [name: string]: unknown;
  testID?: string;
  text?: string;
  accessibilityLabel?: string;
  accessibilityActions?: {name: string}[];
  transform?: Record<string, number | string>[];
  hitSlop?:
    number | Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;
  opacity?: number;
  zIndex?: number;
  aspectRatio?: number;
  fontFamily?: string;
  fontSize?: number;
  letterSpacing?: number;
  lineHeight?: number;
  numberOfLines?: number;
}

/** One version of a view, as React commits it. */
export interface ShadowNode {
  tag: number;
  type: string;
  props: Props;
  children: ShadowNode[];
}

/** A view on the screen. It stays the same object for as long as React keeps it. */
export interface View extends ShadowNode {
  children: View[];
  parent?: View;
  /** In its parent, before transforms and scrolling. */
  frame: Rect;
  scroll: Point;
}

export const descendants = <T extends {children: T[]}>(
  view: T,
  found: T[] = [],
): T[] => {
  found.push(view);
  view.children.forEach(child => descendants(child, found));
  return found;
};

/** The view, then each view around it. */
export const ancestry = (view?: View): View[] =>
  view ? [view, ...ancestry(view.parent)] : [];

export const textOf = (view: ShadowNode): string =>
  descendants(view)
    .map(({props}) => props.text ?? '')
    .join('');

export const nameOf = (view: View): string =>
  view.props.testID ??
  `${view.type} "${view.props.accessibilityLabel ?? textOf(view).slice(0, 40)}"`;

export const isText = ({type}: ShadowNode): boolean =>
  /^RCT(Selectable)?Text$/.test(type);

export const isInput = ({type}: ShadowNode): boolean =>
  type.includes('TextInput');

export const isScroller = ({type}: ShadowNode): boolean =>
  type.endsWith('ScrollView');

export const isDetector = ({type}: ShadowNode): boolean =>
  type === 'RNGestureHandlerDetector';

export const isHeader = ({type}: ShadowNode): boolean =>
  type === 'RNSScreenStackHeaderConfig';

export const clips = ({props}: ShadowNode): boolean =>
  props.overflow === 'hidden' || props.overflow === 'scroll';

export const isSpoken = (view: View): boolean =>
  !ancestry(view).some(
    ({props}) =>
      props.accessibilityElementsHidden ||
      props.importantForAccessibility === 'no-hide-descendants',
  );
