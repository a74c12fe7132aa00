import {Engine} from './harness/engine';
import {Fabric} from './harness/fabric';
import {viewAt} from './harness/input/hitTest';
import {scrollIntoView} from './harness/input/scrolling';
import {Touches} from './harness/input/touches';
import {layoutFaults} from './harness/layout/faults';
import {fromWindow} from './harness/layout/geometry';
import {expect, test} from './support';

const WINDOW = {width: 800, height: 600, top: 20, bottom: 30};
const FILL = {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0};

const node =
  type =>
  (props, ...children) => ({type, props, children});
const view = node('RCTView');
const button = (testID, props) =>
  view({
    testID,
    role: 'button',
    accessible: true,
    width: 44,
    height: 44,
    ...props,
  });
const text = (words, props) =>
  node('RCTText')(props, node('RCTRawText')({text: words}));
const scroller = (props, ...children) =>
  node('RCTScrollView')({overflow: 'scroll', ...props}, view({}, ...children));

const mount = async (...children) => {
  const engine = new Engine(0);
  const fabric = new Fabric(engine, test.info().project.name, WINDOW);
  const manager = engine.global.nativeFabricUIManager;
  let tag = 1;
  const create = made => ({
    ...manager.createNode(++tag, made.type, 1, made.props, {}),
    children: made.children.map(create),
  });
  manager.completeRoot(1, [
    create(view({flex: 1, paddingTop: WINDOW.top}, ...children)),
  ]);
  await fabric.mount();
  return {
    engine,
    fabric,
    faults: layoutFaults(fabric.root, WINDOW),
    find: id => fabric.shown.find(({props}) => props.testID === id),
    idAt: (x, y) => viewAt(fabric.root, {x, y}).props.testID,
  };
};

const FAULTS = {
  'close is clipped: 44×44 at 300,0 leaves a view of 300×44': view(
    {
      width: 300,
      flexDirection: 'row',
      alignItems: 'center',
      overflow: 'hidden',
    },
    // With Yoga's errata, a growing child makes its row take all the room.
    view({flexDirection: 'row'}, view({flexGrow: 1})),
    button('close'),
  ),
  'low is clipped: 44×44 at 0,556 leaves the safe area, 800×550 at 0,20':
    button('low', {position: 'absolute', bottom: 0}),
  'wide is clipped: 120×44 at 0,0 leaves a view of 100×44': scroller(
    {width: 100},
    button('wide', {width: 120}),
  ),
  'shut is clipped: its scroll view is 800×0': scroller(
    {height: 0},
    button('shut'),
  ),
  'flat has no size: 44×0': button('flat', {height: 0}),
  'name has no size: 0×17': text('A', {testID: 'name', width: 0}),
  'total wraps out of its box, 20×20': text('9999', {
    testID: 'total',
    width: 20,
    height: 20,
  }),
  'life has a font size of -2': text('40', {testID: 'life', fontSize: -2}),
  'picture is 340×400, not 340×170': view({
    testID: 'picture',
    width: '100%',
    maxWidth: 340,
    aspectRatio: 2,
  }),
};

for (const [fault, faulty] of Object.entries(FAULTS)) {
  test(`the layout check reports: ${fault}`, async () => {
    expect((await mount(faulty)).faults).toEqual([fault]);
  });
}

test('a control that can be scrolled to is sound, and is touched where it then lies', async () => {
  const {fabric, faults, find, idAt} = await mount(
    scroller({height: 100}, button('last', {marginTop: 200})),
  );
  expect(faults).toEqual([]);
  expect(idAt(10, 230)).toBeUndefined();
  scrollIntoView(fabric, find('last'));
  expect(idAt(10, 110)).toBe('last');
});

test('text is as wide as its letters, and wraps', async () => {
  const style = {
    fontFamily: 'BarlowSemiCondensed-SemiBold',
    fontSize: 20,
    alignSelf: 'flex-start',
    maxWidth: 80,
  };
  const {find} = await mount(
    text('iii', {...style, testID: 'narrow'}),
    text('WWW', {...style, testID: 'wide'}),
    text('WWW WWW WWW', {...style, testID: 'wrapped'}),
    text('WWW WWW WWW', {...style, testID: 'cut', numberOfLines: 2}),
    text('WWWWWWWW', {...style, testID: 'broken'}),
  );
  expect(find('wide').frame.width).toBeGreaterThan(
    3 * find('narrow').frame.width,
  );
  expect(
    ['wide', 'wrapped', 'cut', 'broken'].map(id =>
      Math.round(find(id).frame.height),
    ),
  ).toEqual([24, 72, 48, 48]);
});

test('a touch goes through a turn', async () => {
  const {find, idAt} = await mount(
    button('seat', {
      position: 'absolute',
      top: 100,
      width: 200,
      height: 100,
      transform: [{rotate: '90deg'}],
    }),
  );
  expect([idAt(10, 150), idAt(145, 60)]).toEqual([undefined, 'seat']);
  expect(fromWindow({x: 145, y: 60}, find('seat'))).toEqual({
    x: expect.closeTo(10),
    y: expect.closeTo(5),
  });
});

test('a touch goes to the top view that takes touches', async () => {
  const topOf = async (below, cover) =>
    (await mount(button('below', below), view({...FILL, ...cover}))).idAt(
      10,
      30,
    );
  const cover = {testID: 'cover'};
  expect(await topOf({}, cover)).toBe('cover');
  expect(await topOf({zIndex: 1}, cover)).toBe('below');
  expect(await topOf({}, {...cover, pointerEvents: 'none'})).toBe('below');
  expect(await topOf({}, {...cover, pointerEvents: 'box-none'})).toBe('below');
  expect(await topOf({}, {})).toBe('below');
});

test('only Android gives a second finger to the first one’s view', async () => {
  const {engine, fabric} = await mount(button('first'), button('second'));
  const targets = [];
  fabric.send = ({props}) => targets.push(props.testID);
  const touches = new Touches(fabric, engine.clock);
  touches.deliver('Start', [{id: 0, x: 10, y: 30}]);
  touches.deliver('Start', [{id: 1, x: 10, y: 80}]);
  expect(targets).toEqual([
    'first',
    fabric.platform === 'android' ? 'first' : 'second',
  ]);
});

test('a logged error or an exception stops the test', async ({phone}) => {
  const {engine} = phone.system;
  engine.later(() => engine.global.console.error('Logged'));
  await expect(phone.wait()).rejects.toThrow('Logged');
  engine.later(() => engine.global.JSON.parse('{'));
  await expect(phone.wait()).rejects.toThrow('JSON');
});
