import {PLAYER_COLORS} from '../../src/playerColors';
import {colors} from '../../src/theme';

const luminance = hex =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const level =
      parseInt(hex.slice(1 + channel * 2, 3 + channel * 2), 16) / 255;
    return (
      sum +
      weight *
        (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const pairs = (inks, grounds) =>
  inks.flatMap(ink =>
    grounds.map(ground => [colors[ink], colors[ground] ?? ground]),
  );

test('all text has a contrast of 4.5 or more on what it lies on', () => {
  const tooFaint = [
    ...pairs(
      ['onPlayer', 'gain', 'loss'],
      PLAYER_COLORS.map(({hex}) => hex),
    ),
    ...pairs(
      ['text', 'textMuted', 'placeholder', 'accent', 'amber', 'redText'],
      ['ground', 'surface', 'raised', 'accentWash'],
    ),
    ...pairs(['onBright'], ['accent', 'amber', 'green', 'red', 'redText']),
    ...pairs(['redText'], ['redWash']),
  ].filter(pair => {
    const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
    return (light + 0.05) / (dark + 0.05) < 4.5;
  });
  expect(tooFaint).toEqual([]);
});
