import * as v from 'valibot';
import type {Game, GameSummary} from '../../game/types';
import {time} from './fields';
import {
  byEnding,
  endedKey,
  gameKey,
  keysOfGame,
  notKnownEnded,
  pageKey,
} from './keys';
import {readLog} from './readLog';
import type {Gaps} from './readLog';
import {HeaderSchema} from './schemas';
import {decodeRecord} from '../storage/records';
import type {Decoded} from '../storage/records';
import type {Saver} from '../storage/saver';
import {createSlot} from '../storage/slot';

export type ListedGame = Decoded<GameSummary> & {key: string};

/** With `gaps`, the value is only what is sound of the stored game, and must not be saved over it. */
export type LoadedGame = Decoded<Game> & {key: string; gaps?: Gaps};

export type Flaw = Omit<LoadedGame, 'value'>;

export interface GameArchive {
  /** Stores what differs from `previous`, the same game as it was last saved. */
  save(game: Game, previous?: Game): void;
  load(key: string): Promise<LoadedGame>;
  /** The game being played, if there is one. */
  loadActive(): Promise<LoadedGame | undefined>;
  /** Every game's key, the last to end first. */
  keys(): Promise<string[]>;
  summaries(keys: string[]): Promise<ListedGame[]>;
  remove(key: string): Promise<void>;
}

const Ended = v.object({status: v.literal('finished'), endedAt: time});

const sameHeader = (game: Game, previous: Game): boolean =>
  (Object.keys(game) as (keyof Game)[]).every(field =>
    field === 'log'
      ? game.log.length === previous.log.length
      : game[field] === previous[field],
  );

const isActive = (game?: LoadedGame): boolean =>
  game?.value?.status === 'active';

export const createGameArchive = (saver: Saver): GameArchive => {
  const activeKey = createSlot(saver, 'active', v.nullable(v.string()));

  /** Gives each finished game its `endedKey` if it has none, and returns the other games' keys. */
  const fileEnded = async (): Promise<string[]> => {
    const keys = notKnownEnded(await saver.keys());
    const texts = await saver.read(keys);
    return keys.filter((key, index) => {
      const {value: ended} = decodeRecord(Ended, texts[index]);
      if (ended) {
        saver.put(endedKey(key, ended.endedAt), null);
      }
      return !ended;
    });
  };

  const keysOf = async (key: string): Promise<string[]> =>
    keysOfGame(await saver.keys(), key);

  const load = async (key: string): Promise<LoadedGame> => {
    const header = decodeRecord(HeaderSchema, (await saver.read([key]))[0]);
    if (header.problem) {
      return {key, ...header};
    }
    const {pageCount, ...summary} = header.value;
    if (gameKey(summary) !== key) {
      return {key, problem: 'damaged'};
    }
    const texts = await saver.read(
      Array.from({length: pageCount}, (_, page) => pageKey(key, page)),
    );
    const {value, problem} = readLog(texts, summary.players);
    return problem
      ? {key, problem}
      : {key, value: {...summary, log: value.log}, gaps: value.gaps};
  };

  return {
    load,

    save(game, previous) {
      const key = gameKey(game);
      game.log.forEach((events, page) => {
        if (events !== previous?.log[page]) {
          saver.put(pageKey(key, page), events);
        }
      });
      if (previous && sameHeader(game, previous)) {
        return;
      }
      const {log, ...summary} = game;
      saver.put(key, {...summary, pageCount: log.length});
      activeKey.save(game.status === 'active' ? key : null);
      if (previous?.endedAt !== undefined) {
        saver.remove([endedKey(key, previous.endedAt)]);
      }
      if (game.endedAt !== undefined) {
        saver.put(endedKey(key, game.endedAt), null);
      }
    },

    async loadActive() {
      const {value: key, problem} = await activeKey.load();
      const named = key ? await load(key) : undefined;
      if (isActive(named)) {
        return named;
      }
      // `active` may be missing or wrong, so the games themselves are asked.
      const others = await Promise.all((await fileEnded()).map(load));
      const intact = others.find(game => isActive(game) && !game.gaps);
      // Null is stored as a game ends, so a damaged one was left behind before that.
      if (intact || key === null) {
        return intact;
      }
      if (named?.problem && (await keysOf(named.key)).length > 0) {
        return named;
      }
      return others.find(isActive) ?? (problem && others[0]);
    },

    async keys() {
      await fileEnded();
      return byEnding(await saver.keys());
    },

    async summaries(keys) {
      const texts = await saver.read(keys);
      return keys.map((key, index) => ({
        key,
        ...decodeRecord(HeaderSchema, texts[index]),
      }));
    },

    async remove(key) {
      // Its ending is stored first, so that a kill in between leaves a past game and not one to resume.
      await saver.flush();
      saver.remove(await keysOf(key));
    },
  };
};
