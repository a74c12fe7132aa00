import {record, setFlag, setGauge, spreadLoss} from './changes';
import {editProfile} from './players';
import {step, takeBack} from './steps';
import {readGauge} from './table';
import type {
  Flag,
  Game,
  Gauge,
  Moment,
  Outcome,
  Profile,
  Roll,
  Session,
  Spread,
} from './types';
import {redo, undo} from './undo';

export type Move =
  | {kind: 'step' | 'takeBack' | 'add'; gauge: Gauge; by: number}
  | {kind: 'set'; gauge: Gauge; to: number}
  | {kind: Spread; playerId: string; amount: number}
  | {kind: Flag; playerId: string; on: boolean}
  | {kind: 'roll'; roll: Roll}
  | {kind: 'profile'; playerId: string; changes: Partial<Profile>}
  | {kind: 'finish'; outcome: Outcome}
  | {kind: 'reset' | 'undo' | 'redo' | 'reopen'};

const withStatus = (session: Session, status: Partial<Game>): Session => ({
  ...session,
  game: {...session.game, ...status},
  windows: {},
});

/** The one way a game changes. A move that changes nothing returns the same session. */
export const play = (session: Session, move: Move, now: Moment): Session => {
  if (session.game.status === 'finished') {
    return move.kind === 'reopen'
      ? withStatus(session, {
          status: 'active',
          endedAt: undefined,
          result: undefined,
          winnerPlayerId: undefined,
        })
      : session;
  }
  switch (move.kind) {
    case 'step':
      return step(session, move.gauge, move.by, now);
    case 'takeBack':
      return takeBack(session, move.gauge, move.by, now);
    case 'add':
      return setGauge(
        session,
        move.gauge,
        readGauge(session.table, move.gauge) + move.by,
        now,
      );
    case 'set':
      return setGauge(session, move.gauge, move.to, now);
    case 'eachOpponent':
    case 'drain':
      return spreadLoss(session, move.playerId, move.kind, move.amount, now);
    case 'conceded':
    case 'cantLose':
      return setFlag(session, move.playerId, move.kind, move.on, now);
    case 'roll':
      return record(session, {type: 'dice', ...move.roll}, now);
    case 'reset':
      return record(session, {type: 'reset'}, now);
    case 'undo':
      return undo(session);
    case 'redo':
      return redo(session);
    case 'profile':
      return editProfile(session, move.playerId, move.changes);
    case 'finish':
      return withStatus(session, {
        ...move.outcome,
        status: 'finished',
        endedAt: now.wall,
      });
    case 'reopen':
      return session;
  }
};
