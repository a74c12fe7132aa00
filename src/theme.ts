import {StyleSheet} from 'react-native';

export const colors = {
  table: '#000000',
  ground: '#121212',
  surface: '#1E1E1E',
  raised: '#2A2A2A',
  key: '#333333',
  border: '#333333',
  outline: '#707070',
  text: '#F5F5F5',
  textMuted: '#BBBBBB',
  placeholder: '#9A9A9A',
  /** On a player's colour or artwork. */
  onPlayer: '#FFFFFF',
  gain: '#CDF7D0',
  loss: '#FFE0DC',
  /** On the accent, green, amber and red. */
  onBright: '#0A0A0A',
  accent: '#2196F3',
  accentText: '#7CC0FA',
  accentWash: '#10283B',
  green: '#4CAF50',
  amber: '#FFC94D',
  red: '#F44336',
  redText: '#FF9A91',
  redWash: '#4A1A17',
  scrim: 'rgba(0, 0, 0, 0.72)',
  shade: 'rgba(0, 0, 0, 0.16)',
  plate: 'rgba(0, 0, 0, 0.34)',
  inset: 'rgba(0, 0, 0, 0.5)',
  flash: 'rgba(255, 255, 255, 0.2)',
  faint: 'rgba(255, 255, 255, 0.65)',
  eliminated: 'rgba(44, 44, 44, 0.95)',
} as const;

/** Dark enough for white text to keep its contrast over white artwork. */
export const artShade = [
  'rgba(0, 0, 0, 0.68)',
  'rgba(0, 0, 0, 0.54)',
  'rgba(0, 0, 0, 0.6)',
];

export const manaColors: Partial<Record<string, string>> = {
  W: '#F8F3D4',
  U: '#A9D8F5',
  B: '#B7A9B8',
  R: '#F7A88C',
  G: '#9AD3AC',
  hybrid: '#E6CB7A',
  generic: '#D0CDCA',
};

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;
export const radius = {
  control: 8,
  card: 12,
  panel: 16,
  sheet: 20,
  round: 999,
} as const;

/** The least width and height of anything that can be pressed. */
export const TOUCH = 44;

export const fonts = {
  display: 'BarlowSemiCondensed-SemiBold',
  figures: 'TallywardFigures',
} as const;

export const type = StyleSheet.create({
  caption: {color: colors.textMuted, fontSize: 14},
  body: {color: colors.text, fontSize: 16},
  prose: {color: colors.text, fontSize: 16, lineHeight: 24},
  strong: {color: colors.text, fontSize: 16, fontWeight: '600'},
  title: {color: colors.text, fontSize: 20, fontWeight: '700'},
  display: {color: colors.text, fontSize: 36, fontFamily: fonts.display},
  number: {
    color: colors.text,
    fontSize: 24,
    fontFamily: fonts.display,
    fontVariant: ['tabular-nums'],
  },
  /** For controls where room is short. */
  compact: {color: colors.text, fontSize: 16, fontFamily: fonts.display},
  fine: {color: colors.textMuted, fontSize: 13, fontFamily: fonts.display},
  /** Takes its size from the room that it has. */
  fitted: {
    color: colors.onPlayer,
    fontFamily: fonts.display,
    includeFontPadding: false,
    userSelect: 'none',
  },
  error: {color: colors.redText, fontSize: 14},
  centred: {textAlign: 'center', maxWidth: '100%'},
  italic: {fontStyle: 'italic'},
});

export const common = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1, minWidth: 0},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  stack: {gap: space.sm},
  tight: {gap: space.xs},
  centre: {alignItems: 'center', justifyContent: 'center'},
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  ruled: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  padded: {padding: space.lg, gap: space.md},
  pressed: {opacity: 0.6},
  flash: {backgroundColor: colors.flash},
  disabled: {opacity: 0.4},
  /** Covers its parent and lets every touch through. */
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
