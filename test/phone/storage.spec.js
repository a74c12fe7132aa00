import FORMAT_1 from '../services/format-1.json';
import {expect, expectLives, inEveryWindow, test} from './support';

const install = async (phone, records) => {
  phone.launch.storage['tallyward-games'] = {...records};
  await phone.relaunch();
};

test('a game of format 1 is played on, and survives a kill', async ({
  phone,
}) => {
  await install(phone, FORMAT_1);
  await phone.tap('home-resume', 'minus-1');
  await phone.relaunch();
  await phone.tap('home-resume');
  expectLives(phone, 30, 42, 38);
});

inEveryWindow(() => {
  test('a damaged game is offered, and its original can be deleted', async ({
    phone,
    walk,
  }) => {
    const page = Object.keys(FORMAT_1).find(key => key.startsWith('log:'));
    const spoiled = FORMAT_1[page].replace('"after":31', '"after":null');
    await walk(() => install(phone, {...FORMAT_1, [page]: spoiled}));
    expect(phone.text()).toContain('1 event from before the last Reset');
    await walk(
      'home-history',
      'history-tab-past',
      'past-game',
      () => phone.doubleTap('delete-game'),
      'confirm-yes',
    );
    expect(phone.texts('past-game')).toEqual([
      expect.stringContaining('Player 2 wins'),
    ]);
    await phone.back();
    expect(phone.text()).not.toContain('damaged');
    await phone.relaunch();
    await phone.tap('home-resume');
    expectLives(phone, 30, 43, 38);
  });
});
