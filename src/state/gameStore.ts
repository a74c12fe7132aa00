import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand';
import type {StoreApi} from 'zustand';
import {outcomeIfLeft} from '../game/leaving';
import {play} from '../game/play';
import type {Action} from '../game/play';
import {createGame} from '../game/setup';
import {openSession} from '../game/replay';
import type {Game, Session, Setup} from '../game/types';
import {gameKey} from '../services/gameArchive';
import type {GameArchive} from '../services/gameArchive';
import type {RecordProblem} from '../services/storage/records';
import type {Device} from '../types/device';

export interface GameState {
  /** The game being played, or the one that has just ended. */
  session?: Session;
  /** Why the game that was being played could not be opened. */
  problem?: RecordProblem;
}

export interface GameStore extends StoreApi<GameState> {
  load(): Promise<void>;
  /** Plays and saves an action. Says whether it changed anything. */
  dispatch(action: Action): boolean;
  /** A game still being played is finished as it stands, or discarded. */
  start(setup: Setup, current?: 'finish' | 'discard'): void;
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

  const dispatch = (action: Action): boolean => {
    const {session: was} = store.getState();
    const session =
      was &&
      play(was, action, {wall: Date.now(), monotonic: performance.now()});
    if (!session || session === was) {
      return false;
    }
    store.setState({session});
    archive.save(session.game, was.game);
    return true;
  };

  return {
    ...store,
    dispatch,
    async load() {
      const {value, problem} = await archive.loadActive();
      store.setState({session: value && openSession(value), problem});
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
      const game = createGame(
        setup,
        uuid({random: randomBytes(16)}),
        Date.now(),
      );
      archive.save(game);
      store.setState({session: openSession(game), problem: undefined});
    },
  };
};
