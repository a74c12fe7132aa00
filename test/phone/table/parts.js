import {boxInParent, boxInWindow} from '../harness/layout/geometry';
import {measureText} from '../harness/layout/text';
import {isInput, isScroller, isText, textOf} from '../harness/views';

export const roleOf = ({props}) => props.role ?? props.accessibilityRole;

export const isButton = view =>
  /^(button|switch|radio|tab)$/.test(roleOf(view));

const isSurface = view =>
  /^(panel|pad)-\d$/.test(view.props.testID) ||
  roleOf(view) === 'dialog' ||
  !view.parent ||
  isScroller(view.parent);

const ALIGNMENTS = {center: 0.5, right: 1};
const LETTER_HEIGHT = 0.72;

const lettersOf = view => {
  const {props, frame} = view;
  const {fontSize = 14, paddingHorizontal: padding = 0, textAlign} = props;
  const room = frame.width - 2 * padding;
  // Rounding to pixels can take a little from a box that was measured to fit.
  const {width, height} = measureText(view, room + 0.5);
  const whole = measureText(
    {...view, props: {...props, numberOfLines: 0}},
    room + 0.5,
  );
  const leading =
    measureText({...view, props: {...props, numberOfLines: 1}}, Infinity)
      .height -
    LETTER_HEIGHT * fontSize;
  let box = {
    x: padding + (room - width) * (ALIGNMENTS[textAlign] ?? 0),
    y: leading / 2,
    width,
    height: height - leading,
  };
  for (let outer = view; outer; outer = outer.parent) {
    box = boxInParent(box, outer);
  }
  const shownEms = whole.height > height ? room / fontSize : undefined;
  return {text: textOf(view), fontSize, box, shownEms};
};

/** The controls and texts in a view, for `legibilityFaults`. */
export const partsOf = (view, around) => {
  const id = view.props.testID;
  if (isText(view)) {
    return textOf(view).trim() ? [{id, ...around, ...lettersOf(view)}] : [];
  }
  const within = inner => view.children.flatMap(child => partsOf(child, inner));
  // A switch's whole row is its target.
  if ((isButton(view) && !view.type.endsWith('Switch')) || isInput(view)) {
    const holder = {id: id ?? textOf(view), box: boxInWindow(view)};
    return [{...holder, ...around}, ...within({...around, holder})];
  }
  return within(
    isSurface(view)
      ? {
          surface: view,
          holder: {id: id ?? 'its surface', box: boxInWindow(view)},
        }
      : around,
  );
};
