import {isDeepStrictEqual} from 'node:util';
import type {Engine} from './engine';
import {descendants} from './views';
import type {Props, ShadowNode, View} from './views';
import {layOut} from './wasm/anywhere';
import type {AppWindow, Platform} from './windows';

export const ROOT_TAG = 1;

const PRIORITY = {default: 0, discrete: 1, continuous: 2, idle: 3};

const newView = (tag: number, type: string): View => ({
  tag,
  type,
  props: {},
  children: [],
  frame: {x: NaN, y: NaN, width: 0, height: 0},
  scroll: {x: 0, y: 0},
});

const clone = (node: ShadowNode, children: ShadowNode[], changes?: Props) => ({
  ...node,
  children,
  props: changes ? {...node.props, ...changes} : node.props,
});

/** Leaves out hidden views, and the screens under a stack's top one. */
const shownPart = (node: ShadowNode): ShadowNode =>
  clone(
    node,
    node.children
      .slice(node.type === 'RNSScreenStack' ? -1 : 0)
      .filter(({props}) => props.display !== 'none')
      .map(shownPart),
  );

/** The renderer's native half: it takes React's commits, mounts them as views, and sends their events. */
export class Fabric {
  readonly root = newView(ROOT_TAG, 'Root');
  shown: View[] = [];
  /** What each command to a view does. */
  readonly commands: Record<string, (view: View, ...args: never[]) => void> =
    {};
  private views = new Map([[ROOT_TAG, this.root]]);
  private fibers = new WeakMap<View, object>();
  private dispatch?: (fiber: unknown, name: string, event: object) => void;
  private priority = PRIORITY.default;
  private touching = false;
  private committed: ShadowNode[] = [];
  private mounted?: {committed: ShadowNode[]; window: AppWindow};

  constructor(
    private engine: Engine,
    readonly platform: Platform,
    public window: AppWindow,
  ) {
    engine.global.nativeFabricUIManager = {
      createNode: (
        tag: number,
        type: string,
        _rootTag: number,
        props: Props | null,
        fiber: object,
      ): ShadowNode => {
        const view = newView(tag, type);
        this.views.set(tag, view);
        this.fibers.set(view, fiber);
        return {tag, type, props: props ?? {}, children: []};
      },
      cloneNodeWithNewChildren: (node: ShadowNode) => clone(node, []),
      cloneNodeWithNewProps: (node: ShadowNode, changes: Props) =>
        clone(node, [...node.children], changes),
      cloneNodeWithNewChildrenAndProps: (node: ShadowNode, changes: Props) =>
        clone(node, [], changes),
      appendChild: (node: ShadowNode, child: ShadowNode) =>
        node.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set: ShadowNode[], child: ShadowNode) =>
        set.push(child),
      completeRoot: (_rootTag: number, set: ShadowNode[]) => {
        this.committed = set;
      },
      registerEventHandler: (dispatch: Fabric['dispatch']) => {
        this.dispatch = dispatch;
      },
      dispatchCommand: (node: ShadowNode, name: string, args: never[]) =>
        engine.later(() => this.commands[name]?.(this.viewOf(node), ...args)),
      sendAccessibilityEvent: () => {},
      setIsJSResponder: () => {},
      unstable_DiscreteEventPriority: PRIORITY.discrete,
      unstable_ContinuousEventPriority: PRIORITY.continuous,
      unstable_IdleEventPriority: PRIORITY.idle,
      unstable_getCurrentEventPriority: () => this.priority,
    };
  }

  viewOf({tag}: ShadowNode): View {
    return this.views.get(tag)!;
  }

  /** Queues a view's event: `Layout` reaches `onLayout`. */
  send(view: View, name: string, event: object = {}): void {
    this.engine.later(() => {
      // An event is urgent unless a touch is under way: EventQueueProcessor.cpp.
      this.touching &&= !/^Touch(End|Cancel)$/.test(name);
      this.priority = this.touching ? PRIORITY.default : PRIORITY.discrete;
      this.touching ||= name === 'TouchStart';
      this.dispatch?.(this.fibers.get(view), `top${name}`, {
        target: view.tag,
        ...event,
      });
      this.priority = PRIORITY.default;
    });
  }

  /** Brings the views up to date with the last commit and the window. */
  async mount(): Promise<void> {
    const {committed, window, platform, mounted} = this;
    if (mounted?.committed === committed && mounted.window === window) {
      return;
    }
    this.mounted = {committed, window};
    const tree = shownPart(clone(newView(ROOT_TAG, 'Root'), committed));
    const frames = await layOut({tree, window, platform});
    const place = (node: ShadowNode, parent?: View): View => {
      const view = this.viewOf(node);
      const frame = frames[node.tag] ?? view.frame;
      if (node.props.onLayout && !isDeepStrictEqual(frame, view.frame)) {
        this.send(view, 'Layout', {layout: frame});
      }
      const children = node.children.map(child => place(child, view));
      return Object.assign(view, {props: node.props, frame, parent, children});
    };
    this.shown = descendants(place(tree));
  }
}
