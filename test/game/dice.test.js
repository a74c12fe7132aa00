import {DIE_SIDES, rollDice} from '../../src/game/dice';

test.each(DIE_SIDES)(
  'fed every byte value, a d%d shows each face equally often',
  sides => {
    // From the top down, so that every rejected byte is drawn too.
    const bytes = [...Array(256).keys()].reverse();
    const each = Math.floor(256 / sides);
    const results = rollDice(sides, each * sides, count =>
      Uint8Array.from(bytes.splice(0, count)),
    );
    expect(bytes).toEqual([]);
    expect(results.sort((a, b) => a - b)).toEqual(
      Array.from({length: sides}, (_, face) =>
        Array(each).fill(face + 1),
      ).flat(),
    );
  },
);
