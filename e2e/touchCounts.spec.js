import {expect, expectLives, test} from './support/test';

/** A job starts and ends on the Table. */
const touchesFor = async (phone, job) => {
  const before = phone.touches;
  await job();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  return phone.touches - before;
};

const HIT_OF_7 = ['open-sheet-0', 'damage-1-0-enter', 'amount-7'];

test('any commander hit from 1 to 21 takes 3 touches', async ({phone}) => {
  await phone.startGame();
  for (let amount = 1; amount <= 21; amount++) {
    expect(
      await touchesFor(phone, () =>
        phone.tap('open-sheet-0', 'damage-1-0-enter', `amount-${amount}`),
      ),
    ).toBe(3);
    await expect(phone.find('taken-0-1-0')).toHaveText(String(amount));
    await expectLives(phone, 40 - amount, 40, 40, 40);
    await phone.tap('table-undo');
  }
});

test('the same hit again takes 2', async ({phone}) => {
  await phone.startGame();
  await phone.tap(...HIT_OF_7);
  expect(
    await touchesFor(phone, () =>
      phone.tap('open-sheet-0', 'damage-1-0-again'),
    ),
  ).toBe(2);
  await expect(phone.find('taken-0-1-0')).toHaveText('14');
  await expectLives(phone, 26, 40, 40, 40);
});

test('losing 12 life takes 3', async ({phone}) => {
  await phone.startGame();
  expect(
    await touchesFor(phone, () =>
      phone.tap('open-sheet-2', 'action-lose', 'amount-12'),
    ),
  ).toBe(3);
  await expectLives(phone, 40, 40, 28, 40);
});

for (const lives of [
  [49, 37, 37, 37],
  [55, 37, 37, 37, 37, 37],
]) {
  test(`draining 3 among ${lives.length} players takes 3`, async ({phone}) => {
    await phone.startGame({players: lives.length});
    expect(
      await touchesFor(phone, () =>
        phone.tap('open-sheet-0', 'action-drain', 'amount-3'),
      ),
    ).toBe(3);
    await expectLives(phone, ...lives);
  });
}

test('setting life to 1,000 takes 8', async ({phone}) => {
  await phone.startGame();
  const job = async () => {
    await phone.tap('open-sheet-3', 'action-set');
    await phone.keyIn(1000);
  };
  expect(await touchesFor(phone, job)).toBe(8);
  await expectLives(phone, 40, 40, 40, 1000);
});

test('Undo and Redo take 1 each, and say what they did', async ({phone}) => {
  await phone.startGame();
  await phone.tap(...HIT_OF_7);
  expect(await touchesFor(phone, () => phone.tap('table-undo'))).toBe(1);
  await expect(phone.find('table-message')).toHaveText(
    /Undid commander damage \+7.*Player 1/,
  );
  await expectLives(phone, 40, 40, 40, 40);
  expect(await touchesFor(phone, () => phone.tap('table-redo'))).toBe(1);
  await expect(phone.find('table-message')).toContainText('Redid');
  await expectLives(phone, 33, 40, 40, 40);
});

test('a rematch takes 1', async ({phone}) => {
  await phone.startGame({names: ['Zoë']});
  await phone.tap(...HIT_OF_7, 'table-menu', 'menu-end', 'end-draw');
  await expect(phone.find('result-title')).toHaveText('Draw');
  expect(await touchesFor(phone, () => phone.tap('result-rematch'))).toBe(1);
  await expectLives(phone, 40, 40, 40, 40);
  await expect(phone.find('name-0')).toHaveText('Zoë');
});
