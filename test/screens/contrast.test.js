import {PLAYER_COLORS} from '../../src/playerColors';
import {artShade, colors} from '../../src/theme';

const channels = color =>
  color.startsWith('#')
    ? color.match(/\w\w/g).map(pair => parseInt(pair, 16))
    : color.match(/[\d.]+/g).map(Number);

/** The colour of layers, each a name in the theme or a colour, from the bottom up. */
const flatten = layers =>
  layers
    .map(layer => channels(colors[layer] ?? layer))
    .reduce((under, over) =>
      under.map(
        (level, channel) => level + (over[channel] - level) * (over[3] ?? 1),
      ),
    );

const luminance = layers =>
  flatten(layers).reduce((sum, value, channel) => {
    const level = value / 255;
    return (
      sum +
      [0.2126, 0.7152, 0.0722][channel] *
        (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const on = (grounds, ...inks) =>
  inks.flatMap(ink => grounds.map(ground => [ground, ink].flat()));

test('all text has a contrast of 4.5 or more on what it lies on', () => {
  const panels = [
    ...PLAYER_COLORS.map(({hex}) => hex),
    ...on(['#FFFFFF'], ...artShade),
  ];
  const tooFaint = [
    ...on(panels, 'onPlayer'),
    ...on(on(panels, 'plate'), 'faint'),
    ...on(on(panels, 'eliminated'), 'textMuted'),
    ...on(
      ['ground', 'surface', 'raised', 'accentWash'],
      'text',
      'textMuted',
      'placeholder',
      'accent',
      'accentText',
      'amber',
      'redText',
    ),
    ...on(['key'], 'text', 'accentText'),
    ...on(
      ['accent', 'amber', 'green', 'red', 'redText', 'gain', 'loss', 'text'],
      'onBright',
    ),
    ...on(['redWash'], 'redText'),
  ].filter(layers => {
    const [dark, light] = [layers.slice(0, -1), layers]
      .map(luminance)
      .sort((a, b) => a - b);
    return (light + 0.05) / (dark + 0.05) < 4.5;
  });
  expect(tooFaint).toEqual([]);
});
