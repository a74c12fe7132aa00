import {expect, inEveryWindow, test} from './support';

inEveryWindow(() => {
  test('two of six seats are swapped, by double taps too', async ({
    phone,
    walk,
  }) => {
    await walk(
      'home-new-game',
      'setup-players-6',
      () => phone.type('setup-name-5', 'Sam'),
      () => phone.submit(),
      () => phone.doubleTap('setup-swap-5'),
      () => phone.doubleTap('setup-swap-0'),
    );
    await phone.relaunch();
    await phone.tap('home-new-game', 'setup-start');
    expect(phone.text('panel-0')).toContain('Sam');
    expect(phone.text('panel-5')).toContain('Player 6');
  });
});
