import {correct} from './corrections';
import {enter} from './enter';
import type {Gauge, Move} from './moves';
import {editProfile} from './players';
import {step, takeBack} from './steps';
import type {Game, Moment, Outcome, Profile, Session} from './types';
import {redo, undo} from './undo';

/** Anything a player can do. A move becomes an event of its own; the rest do not. */
export type Action =
  | Move
  | {type: 'step' | 'takeBack'; gauge: Gauge; by: number}
  | {type: 'profile'; playerId: string; changes: Partial<Profile>}
  | {type: 'finish'; outcome: Outcome}
  | {type: 'undo' | 'redo' | 'reopen'};

const withStatus = (session: Session, status: Partial<Game>): Session => ({
  ...session,
  game: {...session.game, ...status},
  windows: {},
});

/** The one way a game changes. An action that changes nothing returns the same session. */
export const play = (
  session: Session,
  action: Action,
  now: Moment,
): Session => {
  if (session.game.status === 'finished') {
    return action.type === 'reopen'
      ? withStatus(session, {
          status: 'active',
          endedAt: undefined,
          result: undefined,
          winnerPlayerId: undefined,
        })
      : session;
  }
  switch (action.type) {
    case 'step':
      return step(session, action.gauge, action.by, now);
    case 'takeBack':
      return takeBack(session, action.gauge, action.by, now);
    case 'correction':
      return correct(session, action, now);
    case 'undo':
      return undo(session);
    case 'redo':
      return redo(session);
    case 'profile':
      return editProfile(session, action.playerId, action.changes);
    case 'finish':
      return withStatus(session, {
        ...action.outcome,
        status: 'finished',
        endedAt: now.wall,
      });
    case 'reopen':
      return session;
    default:
      return enter(session, action, now);
  }
};
