import {FORMAT_NAMES} from '../../wording/terms';
import type {GameSummary} from '../../game/types';

const DATE = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

export const gameCaption = (game: GameSummary): string =>
  `${DATE.format(game.createdAt)} · ${FORMAT_NAMES[game.format]}`;
