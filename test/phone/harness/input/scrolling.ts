import type {Fabric} from '../fabric';
import {fromWindow, middleOf, toWindow} from '../layout/geometry';
import {ancestry, isScroller} from '../views';
import type {Point, View} from '../views';
import {viewAt} from './hitTest';

const contentOf = (scroller: View) => scroller.children.at(-1)!.frame;

export const sendScroll = (
  fabric: Fabric,
  scroller: View,
  name: 'ScrollBeginDrag' | 'Scroll' | 'ScrollEndDrag',
): void =>
  fabric.send(scroller, name, {
    contentOffset: scroller.scroll,
    contentSize: contentOf(scroller),
    layoutMeasurement: scroller.frame,
    velocity: {x: 0, y: 0},
    zoomScale: 1,
  });

/** Scrolls as near to an offset as the content allows. */
export const scrollTo = (fabric: Fabric, scroller: View, to: Point): void => {
  const within = (offset: number, side: 'width' | 'height') =>
    Math.max(
      0,
      Math.min(offset, contentOf(scroller)[side] - scroller.frame[side]),
    );
  const [x, y] = [within(to.x, 'width'), within(to.y, 'height')];
  if (x !== scroller.scroll.x || y !== scroller.scroll.y) {
    scroller.scroll = {x, y};
    sendScroll(fabric, scroller, 'Scroll');
  }
};

/** Centres a view in each scroll view that hides its middle. */
export const scrollIntoView = (fabric: Fabric, view: View): void => {
  for (const scroller of ancestry(view.parent).filter(isScroller)) {
    const {x, y} = fromWindow(toWindow(middleOf(view), view), scroller);
    const {width, height} = scroller.frame;
    if (Math.min(x, y, width - x, height - y) <= 0) {
      scrollTo(fabric, scroller, {
        x: scroller.scroll.x + x - width / 2,
        y: scroller.scroll.y + y - height / 2,
      });
    }
  }
};

/** Drags the scroll view at a point along its own axis, and returns it. */
export const beginDrag = (
  fabric: Fabric,
  at: Point,
  distance: number,
): View => {
  const scroller = ancestry(viewAt(fabric.root, at)).find(isScroller);
  if (!scroller) {
    throw new Error('Nothing scrolls under that finger');
  }
  sendScroll(fabric, scroller, 'ScrollBeginDrag');
  const {x, y} = scroller.scroll;
  scrollTo(fabric, scroller, {x: x + distance, y: y + distance});
  return scroller;
};
