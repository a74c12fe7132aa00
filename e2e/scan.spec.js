import {expect, test} from './support/test';

test('advice gives way to a name among debris, and Back returns to the viewfinder', async ({
  phone,
}) => {
  await phone.tap('home-scan');
  await expect(phone.text(/try more light or type it/)).toBeVisible();
  await phone.find('camera-text').fill('fo\n{ Old Thistleback 4GG }');
  await expect(phone.text('Legendary Creature — Boar')).toBeVisible();
  await phone.back();
  await expect(phone.text('Fit the card’s name in the frame')).toBeVisible();
  await phone.find('camera-text').fill('Kettle Bolt ee');
  await expect(phone.text(/nothing untaps/)).toBeVisible();
});
