import type * as Yoga from 'yoga-layout';
import {isDetector, isHeader, isInput, isText} from '../views';
import type {Props, Rect, ShadowNode} from '../views';
import {PIXEL_RATIO} from '../windows';
import type {AppWindow, Platform} from '../windows';
import {applyStyle} from './styles';
import {measureText} from './text';

export interface Scene {
  tree: ShadowNode;
  window: AppWindow;
  platform: Platform;
}

/** Each view's place in its parent, by its tag. */
export type Frames = Record<number, Rect>;

const HEADER_HEIGHT = {android: 56, ios: 54};
const SWITCH = {width: 51, height: 31};

/** The sizes that the native side decides. */
const nativeStyle = (node: ShadowNode, {window, platform}: Scene): Props => {
  if (node.children.some(child => isHeader(child) && !child.props.hidden)) {
    return {marginTop: window.top + HEADER_HEIGHT[platform]};
  }
  return node.type.endsWith('Switch') ? SWITCH : {};
};

/** A detector takes no part in layout. Afterwards it takes its child's place. */
const wrapChild = (frames: Frames, {tag, children: [child]}: ShadowNode) => {
  frames[tag] = frames[child.tag];
  frames[child.tag] = {...frames[tag], x: 0, y: 0};
};

export const layOut = async (scene: Scene): Promise<Frames> => {
  const yoga = await import('yoga-layout');
  const config = yoga.default.Config.create();
  // As React Native does.
  config.setErrata(yoga.Errata.All);
  config.setPointScaleFactor(PIXEL_RATIO);

  const boxes = new Map<ShadowNode, Yoga.Node>();
  const build = (node: ShadowNode): Yoga.Node => {
    const box = yoga.default.Node.create(config);
    applyStyle(yoga, box, node.props);
    applyStyle(yoga, box, nativeStyle(node, scene));
    if (isText(node) || isInput(node)) {
      box.setMeasureFunc((width, mode) =>
        measureText(
          node,
          mode === yoga.MeasureMode.Undefined ? Infinity : width,
        ),
      );
    } else {
      node.children
        .filter(child => !isHeader(child))
        .forEach((child, index) => box.insertChild(build(child), index));
    }
    boxes.set(node, box);
    return box;
  };
  const root = build(scene.tree);
  root.calculateLayout(scene.window.width, scene.window.height);

  const frames: Frames = {};
  for (const [node, box] of boxes) {
    const {left, top, width, height} = box.getComputedLayout();
    frames[node.tag] = {x: left, y: top, width, height};
    if (isDetector(node) && node.children.length === 1) {
      wrapChild(frames, node);
    }
  }
  root.freeRecursive();
  config.free();
  return frames;
};
