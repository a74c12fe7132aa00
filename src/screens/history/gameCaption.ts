import type {GameSummary} from '../../game/types';
import {isolate} from '../../wording/names';
import {FORMAT_NAMES} from '../../wording/terms';

const WHEN = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

export const UNOPENABLE = 'A game that can’t be opened';

export const gameCaption = (game: GameSummary): string =>
  `${WHEN.format(game.endedAt ?? game.createdAt)} · ${FORMAT_NAMES[game.format]}`;

/** A line breaks between names, and not inside one. */
export const playerNames = ({players}: GameSummary): string =>
  players.map(({name}) => isolate(name.replace(/ /g, '\u00a0'))).join(', ');
