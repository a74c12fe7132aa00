import {playAll, sampleSetup} from '../../support/sampleGames';
import {seed} from '../support';

export * from '../support';
export {SEATINGS, seatsOf} from '../../support/busyTables';

/** Opens the Table of a Commander game, after any `moves`. */
export const sitDown = async (
  phone,
  players = 4,
  {moves = [], ...setup} = {},
) => {
  await seed(phone, playAll(sampleSetup(players, setup), moves).game);
  await phone.tap('home-resume');
};

export const idsOf = (phone, pattern) =>
  phone.all(pattern).map(({props}) => props.testID);

/** The pads, sheets and dialogs that are open. A dialog is known by its Cancel. */
export const overlays = phone => idsOf(phone, /^(pad-\d|sheet|confirm-no)$/);

export const middle = ({x, y, width, height}) => ({
  x: x + width / 2,
  y: y + height / 2,
});

/** Taps in one run: each follows too soon for its owner to have looked. */
export const drum = async (phone, ...targets) => {
  for (const target of targets) {
    await phone.press(target);
    await phone.wait(100);
  }
};

export const fingersOn = async (phone, ...targets) => {
  const fingers = [];
  for (const target of targets) {
    fingers.push(await phone.down(target));
  }
  return fingers;
};

/** Leaves a finger on a panel without changing its total. */
export const restFinger = async (phone, seat) => {
  await phone.tap(`minus-${seat}`);
  const finger = await phone.down(`plus-${seat}`);
  await phone.move(finger, `minus-${seat}`);
  return finger;
};

/** History's rows, newest first. It leaves the Table for them. */
export const history = async phone => {
  await phone.tap('table-menu', 'menu-history');
  return phone.texts('history-event');
};
