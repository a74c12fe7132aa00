import type * as Yoga from 'yoga-layout';
import type {Props} from '../views';

interface Setting {
  method: string;
  args: unknown[];
}

const LENGTH =
  /^(width|height|m(in|ax)(Width|Height)|flex(Grow|Shrink|Basis)?|aspectRatio)$/;
const EDGED = /^(margin|padding|border(?=.*Width$))(.*?)(?:Width)?$/;
const KEYWORDS: Partial<Record<string, keyof typeof Yoga>> = {
  alignContent: 'Align',
  alignItems: 'Align',
  alignSelf: 'Align',
  boxSizing: 'BoxSizing',
  display: 'Display',
  flexDirection: 'FlexDirection',
  flexWrap: 'Wrap',
  justifyContent: 'Justify',
  overflow: 'Overflow',
  position: 'PositionType',
};

const pascalCase = (words: unknown): string =>
  String(words).replace(/(?:^|-)(.)/g, (_, letter) => letter.toUpperCase());

/** The call to Yoga for each style. Other props have none. */
const settingsOf = (yoga: typeof Yoga, props: Props): Setting[] => {
  const settings: Setting[] = [];
  const set = (name: string, ...args: unknown[]) =>
    settings.push({method: `set${pascalCase(name)}`, args});
  const member = (group: keyof typeof Yoga, word: unknown) => {
    const found = Reflect.get(
      yoga[group],
      pascalCase(word === 'nowrap' ? 'no-wrap' : word),
    );
    if (found === undefined) {
      throw new Error(`Yoga has no ${group} called ${word}`);
    }
    return found;
  };
  for (const [name, value] of Object.entries(props)) {
    if (value == null) {
      continue;
    }
    const [, property, edge] = name.match(EDGED) ?? [];
    const group = KEYWORDS[name];
    if (property) {
      set(property, member('Edge', edge || 'all'), value);
    } else if (group) {
      set(name === 'position' ? group : name, member(group, value));
    } else if (/^(top|right|bottom|left|start|end|inset)$/.test(name)) {
      set('position', member('Edge', name.replace('inset', 'all')), value);
    } else if (/^(gap|rowGap|columnGap)$/.test(name)) {
      set('gap', member('Gutter', name.slice(0, -3) || 'all'), value);
    } else if (LENGTH.test(name)) {
      set(name, value);
    }
  }
  return settings;
};

/** Most views keep their props from one commit to the next. */
const knownSettings = new WeakMap<Props, Setting[]>();

export const applyStyle = (
  yoga: typeof Yoga,
  box: Yoga.Node,
  props: Props,
): void => {
  const settings = knownSettings.get(props) ?? settingsOf(yoga, props);
  knownSettings.set(props, settings);
  for (const {method, args} of settings) {
    Reflect.get(box, method).apply(box, args);
  }
};
