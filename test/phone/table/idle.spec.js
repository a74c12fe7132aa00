import {expect, sitDown, test} from './support';

test('a table left alone has no script waiting to run', async ({phone}) => {
  await sitDown(phone);
  for (const controls of [
    [],
    ['minus-0', 'tile-1-0-0', 'pad-1-7', 'table-undo'],
    ['open-sheet-2', 'poison-plus', 'sheet-close', 'table-menu', 'menu-first'],
    ['lose-3'],
  ]) {
    await phone.tap(...controls);
    await phone.wait(10_000);
    expect(phone.system.engine.clock.pending, `after ${controls}`).toBe(0);
  }
});
