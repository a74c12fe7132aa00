export const COUNTERS = ['poison', 'experience', 'storm'] as const;
export const FLAGS = ['conceded', 'cantLose'] as const;
export const DRAIN_GAINS = ['total', 'thatMuch'] as const;
export const COMMANDER_INDEXES = [0, 1] as const;

export type Counter = (typeof COUNTERS)[number];
export type Flag = (typeof FLAGS)[number];
export type DrainGain = (typeof DRAIN_GAINS)[number];

export interface Commander {
  /** Its owner. */
  sourcePlayerId: string;
  commanderIndex: (typeof COMMANDER_INDEXES)[number];
}

/** The damage that one commander has dealt to one player. */
export interface DamageCell extends Commander {
  type: 'commander';
  playerId: string;
}

/** One number of one player that can go up and down. */
export type Gauge = {type: 'life' | Counter; playerId: string} | DamageCell;

/** A commander has these until they are switched off. */
export interface Keywords {
  lifelink?: boolean;
  infect?: boolean;
  toxic?: number;
}

export interface HitOptions extends Keywords {
  /** Who gains by lifelink, if not the owner. */
  controllerId?: string;
  noLifeLoss?: boolean;
}

export interface Hit extends DamageCell, HitOptions {
  /** A negative amount takes back the cell's newest points. */
  amount: number;
  /** Counted up point by point, not entered as an amount. */
  stepped?: boolean;
}

export interface Adjustment {
  type: 'life' | Counter;
  playerId: string;
  mode: 'add' | 'set';
  amount: number;
}

interface GroupLoss {
  playerId: string;
  amount: number;
  victimIds: string[];
}

/** A move that changes players' values, and can be corrected. */
export type Change =
  | Adjustment
  | Hit
  | (GroupLoss & {type: 'eachOpponent'})
  | (GroupLoss & {type: 'drain'; gain: DrainGain})
  | {type: 'double' | 'halve'; playerId: string}
  | {type: 'swap'; playerId: string; otherPlayerId: string}
  | {type: Flag; playerId: string; on: boolean};

export interface Roll {
  playerId?: string;
  diceSides: number;
  diceResults: number[];
}

export interface Correction {
  type: 'correction';
  eventId: string;
  /** What should have been entered. Without it, the event is removed. */
  change?: Change;
}

/** What was entered, with nothing that follows from it. */
export type Move =
  | Change
  | Correction
  | (Commander & {type: 'keywords'; keywords: Keywords})
  | (Roll & {type: 'dice'})
  | {type: 'reset'};

/** What a move did to one gauge. */
export interface Effect {
  gauge: Gauge;
  before: number;
  after: number;
}

/** Undo passes over these, and they leave a pending Redo alone. */
export const isAside = ({type}: Move): boolean =>
  type === 'dice' || type === 'keywords';

export const isChange = (move: Move): move is Change =>
  !isAside(move) && move.type !== 'reset' && move.type !== 'correction';

/** Everyone a move names. */
export const playersIn = (move: Move): string[] => {
  switch (move.type) {
    case 'commander':
      return [move.playerId, move.sourcePlayerId].concat(
        move.controllerId ?? [],
      );
    case 'eachOpponent':
    case 'drain':
      return [move.playerId, ...move.victimIds];
    case 'swap':
      return [move.playerId, move.otherPlayerId];
    case 'correction':
      return move.change ? playersIn(move.change) : [];
    case 'keywords':
      return [move.sourcePlayerId];
    case 'reset':
      return [];
    default:
      return move.playerId === undefined ? [] : [move.playerId];
  }
};

const stated = (change: Change): string =>
  Object.entries(change)
    .filter(([, value]) => value)
    .sort()
    .join();

/** An option that is off equals one that was never set. */
export const isSameMove = (one: Change, other: Change): boolean =>
  stated(one) === stated(other);
