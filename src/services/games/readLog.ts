import * as v from 'valibot';
import {isChange, playersIn} from '../../game/moves';
import type {GameEvent, Log, Player} from '../../game/types';
import type {Schema} from '../../types/schema';
import {decodeRecord} from '../storage/records';
import type {Decoded} from '../storage/records';
import {Format1Event} from './format1';
import {EventSchema} from './schemas';

/** What had to be left out of a log. */
export interface Gaps {
  events: number;
  pages: number;
  /** Whether any of it came after the last Reset, and so bears on the totals. */
  sinceReset: boolean;
}

/** An event that fails its schema reads as null. */
const pageOf = (event: Schema<GameEvent>): Schema<(GameEvent | null)[]> =>
  v.array(v.fallback(v.nullable(event), null));

const Page = pageOf(EventSchema);
const Format1Page = pageOf(Format1Event);

/** Ids count up. Of two that do not, this blames the one whose neighbours agree without it. */
const isInOrder = (last: number, id: number, next: number): boolean =>
  id > last && !(next > last && next < id);

/** The sound events of a game's stored pages. */
export const readLog = (
  texts: (string | null)[],
  players: readonly Player[],
): Decoded<{log: Log; gaps?: Gaps}> => {
  const pages = texts.map(text => decodeRecord(Page, text, Format1Page));
  if (pages.some(({problem}) => problem === 'newer')) {
    return {problem: 'newer'};
  }
  const playerIds = new Set(players.map(({id}) => id));
  const isSeated = (id: string) => playerIds.has(id);
  const changeIds = new Set<string>();
  const gaps: Gaps = {events: 0, pages: 0, sinceReset: false};
  let lastId = 0;

  const isSound = ({id, move}: GameEvent, next?: GameEvent | null): boolean =>
    isInOrder(lastId, Number(id), Number(next?.id)) &&
    playersIn(move).every(isSeated) &&
    (move.type !== 'correction' || changeIds.has(move.eventId));

  const log = pages.map(({value: events}, page) => {
    if (!events) {
      gaps.pages++;
      gaps.sinceReset = true;
      return [];
    }
    const after = pages[page + 1]?.value?.[0];
    return events.filter((event, index): event is GameEvent => {
      if (!event || !isSound(event, events[index + 1] ?? after)) {
        gaps.events++;
        gaps.sinceReset = true;
        return false;
      }
      lastId = Number(event.id);
      if (isChange(event.move)) {
        changeIds.add(event.id);
      } else if (event.move.type === 'reset' && !event.undone) {
        gaps.sinceReset = false;
      }
      return true;
    });
  });

  return {
    value:
      gaps.events + gaps.pages > 0
        ? {log: log.filter(page => page.length > 0), gaps}
        : {log},
  };
};
