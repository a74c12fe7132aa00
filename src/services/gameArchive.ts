import * as v from 'valibot';
import {playersIn} from '../game/moves';
import type {Game, GameSummary} from '../game/types';
import {Format1Event} from './games/format1';
import {EventSchema, HeaderSchema} from './gameSchemas';
import {decodeRecord} from './storage/records';
import type {Decoded} from './storage/records';
import type {Saver} from './storage/saver';
import {createSlot} from './storage/slot';

export type ArchiveEntry = Decoded<GameSummary> & {key: string};

export interface GameArchive {
  /** Stores what differs from `previous`, the same game as it was last saved. */
  save(game: Game, previous?: Game): void;
  load(key: string): Promise<Decoded<Game>>;
  loadActive(): Promise<Decoded<Game | undefined>>;
  /** Every game's key, newest first. */
  keys(): Promise<string[]>;
  summaries(keys: string[]): Promise<ArchiveEntry[]>;
  remove(key: string): Promise<void>;
}

/** Keys sort by date, so listing games needs no index that could be lost. */
export const gameKey = ({createdAt, id}: GameSummary): string =>
  `game:${String(createdAt).padStart(14, '0')}:${id}`;

const pagePrefix = (key: string): string => `log:${key}:`;

const sameHeader = (game: Game, previous: Game): boolean =>
  (Object.keys(game) as (keyof Game)[]).every(field =>
    field === 'log'
      ? game.log.length === previous.log.length
      : game[field] === previous[field],
  );

const namesOnlyItsPlayers = ({players, log}: Game): boolean => {
  const ids = new Set(players.map(({id}) => id));
  return log.every(page =>
    page.every(event => playersIn(event.move).every(id => ids.has(id))),
  );
};

export const createGameArchive = (saver: Saver): GameArchive => {
  const activeKey = createSlot(saver, 'active', v.nullable(v.string()));

  const archive: GameArchive = {
    save(game, previous) {
      const key = gameKey(game);
      const {log, ...summary} = game;
      log.forEach((page, index) => {
        if (page !== previous?.log[index]) {
          saver.put(pagePrefix(key) + index, page);
        }
      });
      if (!previous || !sameHeader(game, previous)) {
        saver.put(key, {...summary, pageCount: log.length});
        activeKey.save(game.status === 'active' ? key : null);
      }
    },

    async load(key) {
      const header = decodeRecord(HeaderSchema, (await saver.read([key]))[0]);
      if (header.problem) {
        return header;
      }
      const {pageCount, ...summary} = header.value;
      const texts = await saver.read(
        Array.from({length: pageCount}, (_, index) => pagePrefix(key) + index),
      );
      const log = [];
      for (const text of texts) {
        const page = decodeRecord(
          v.array(EventSchema),
          text,
          v.array(Format1Event),
        );
        if (page.problem) {
          return page;
        }
        log.push(page.value);
      }
      const game: Game = {...summary, log};
      return gameKey(game) === key && namesOnlyItsPlayers(game)
        ? {value: game}
        : {problem: 'damaged'};
    },

    async loadActive() {
      const {value: key, problem} = await activeKey.load();
      if (!problem) {
        return key ? archive.load(key) : {value: undefined};
      }
      // The games themselves say which one is being played.
      const entries = await archive.summaries(await archive.keys());
      const active = entries.find(entry => entry.value?.status === 'active');
      return active ? archive.load(active.key) : {problem};
    },

    async keys() {
      return (await saver.keys())
        .filter(key => key.startsWith('game:'))
        .sort()
        .reverse();
    },

    async summaries(keys) {
      const texts = await saver.read(keys);
      return keys.map((key, index) => ({
        key,
        ...decodeRecord(HeaderSchema, texts[index]),
      }));
    },

    async remove(key) {
      const pages = (await saver.keys()).filter(other =>
        other.startsWith(pagePrefix(key)),
      );
      saver.remove([key, ...pages]);
    },
  };
  return archive;
};
