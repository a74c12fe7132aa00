import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand';
import type {StoreApi} from 'zustand';
import {outcomeIfLeft} from '../game/leaving';
import {play} from '../game/play';
import type {Action} from '../game/play';
import {createGame} from '../game/setup';
import {openSession} from '../game/replay';
import type {Game, Session, Setup} from '../game/types';
import type {Flaw, GameArchive, LoadedGame} from '../services/games/archive';
import {gameKey} from '../services/games/keys';
import type {Device} from '../types/device';

export interface GameState {
  /** The game being played, or the one that has just ended. */
  session?: Session;
  /** What was wrong with the stored game that was being played. */
  flaw?: Flaw;
}

export interface GameStore extends StoreApi<GameState> {
  /** Takes up the game that was being played. A damaged one goes on as a copy. */
  restore(loaded: LoadedGame): void;
  /** Plays and saves an action. Says whether it changed anything. */
  dispatch(action: Action): boolean;
  /** A game still being played is finished as it stands, or discarded. */
  start(setup: Setup, current?: 'finish' | 'discard'): void;
  removePast(key: string): Promise<void>;
}

export const activeGame = ({session}: GameState): Game | undefined =>
  session?.game.status === 'active' ? session.game : undefined;

/** For the parts of the Table, which is only shown while there is a game. */
export const requireSession = ({session}: GameState): Session => {
  if (!session) {
    throw new Error('There is no game to show');
  }
  return session;
};

export const createGameStore = (
  archive: GameArchive,
  randomBytes: Device['randomBytes'],
): GameStore => {
  const store = createStore<GameState>(() => ({}));

  const newId = (): string => uuid({random: randomBytes(16)});
  let lastSaved: Game | undefined;

  const save = (game: Game): void => {
    archive.save(game, lastSaved?.id === game.id ? lastSaved : undefined);
    lastSaved = game;
  };

  const dispatch = (action: Action): boolean => {
    const {session: was} = store.getState();
    const session =
      was &&
      play(was, action, {wall: Date.now(), monotonic: performance.now()});
    if (!session || session === was) {
      return false;
    }
    store.setState({session});
    save(session.game);
    return true;
  };

  return {
    ...store,
    dispatch,
    restore({value, ...flaw}) {
      const game = value && flaw.gaps ? {...value, id: newId()} : value;
      lastSaved = value;
      store.setState({
        session: game && openSession(game),
        flaw: (flaw.problem ?? flaw.gaps) && flaw,
      });
    },
    async removePast(key) {
      const {session, flaw} = store.getState();
      if (session && key === flaw?.key) {
        // Until it is played on, a copy is not stored.
        save(session.game);
      }
      await archive.remove(key);
      if (key === flaw?.key) {
        store.setState({flaw: undefined});
      } else if (lastSaved && key === gameKey(lastSaved)) {
        // The game that has just ended can still be reopened.
        lastSaved = undefined;
      }
    },
    start(setup, current = 'finish') {
      const {session} = store.getState();
      if (session?.game.status === 'active') {
        const outcome = outcomeIfLeft(session);
        // Finished first either way, so a removal that fails leaves a past game, not a second active one.
        dispatch({type: 'finish', outcome: outcome ?? {result: 'none'}});
        if (current === 'discard' || !outcome) {
          archive.remove(gameKey(session.game)).catch(() => {});
        }
      }
      const game = createGame(setup, newId(), Date.now());
      save(game);
      store.setState({session: openSession(game), flaw: undefined});
    },
  };
};
