export const FORMATS = ['commander', 'standard', 'modern', 'custom'] as const;
export const COUNTERS = ['poison', 'experience', 'storm'] as const;
export const FLAGS = ['conceded', 'cantLose'] as const;
export const SPREADS = ['eachOpponent', 'drain'] as const;
export const RESULTS = ['winner', 'draw', 'none'] as const;
export const COMMANDER_INDEXES = [0, 1] as const;

export type Format = (typeof FORMATS)[number];
export type Counter = (typeof COUNTERS)[number];
export type Flag = (typeof FLAGS)[number];
export type Spread = (typeof SPREADS)[number];
export type EliminationReason = 'conceded' | 'commander' | 'poison' | 'life';

/** What a player chooses about themselves. None of it is an event. */
export interface Profile {
  name: string;
  color: string;
  partner: boolean;
  artCardId?: string;
  artUrl?: string;
  artist?: string;
}

export interface Player extends Profile {
  id: string;
  seat: number;
}

export interface Commander {
  sourcePlayerId: string;
  commanderIndex: (typeof COMMANDER_INDEXES)[number];
}

export interface DamageCell extends Commander {
  type: 'commander';
  playerId: string;
}

/** One number of one player that can go up and down. */
export type Gauge = {type: 'life' | Counter; playerId: string} | DamageCell;

export interface Shift {
  before: number;
  after: number;
}

export interface Roll {
  playerId?: string;
  diceSides: number;
  diceResults: number[];
}

export type EventBody =
  | (Gauge & Shift)
  | {type: Spread; playerId: string; lives: (Shift & {playerId: string})[]}
  | {type: Flag; playerId: string; on: boolean}
  | ({type: 'dice'} & Roll)
  | {type: 'reset'; playerId?: undefined};

export type GameEvent = EventBody & {
  id: string;
  at: number;
  undone: boolean;
  redoable?: boolean;
};

/** Events in the order they were last touched, in pages that are shared until they change. */
export type Log = readonly (readonly GameEvent[])[];

export interface Outcome {
  result: (typeof RESULTS)[number];
  winnerPlayerId?: string;
}

export interface Setup {
  format: Format;
  startingLife: number;
  layout: string;
  players: readonly Profile[];
}

export interface GameSummary extends Setup, Partial<Outcome> {
  id: string;
  status: 'active' | 'finished';
  createdAt: number;
  endedAt?: number;
  players: readonly Player[];
}

export interface Game extends GameSummary {
  log: Log;
}

/** Keyed by `commanderKey`. */
type ByCommander<T> = Readonly<Partial<Record<string, T>>>;

export interface Tally
  extends Record<'life' | Counter, number>, Record<Flag, boolean> {
  commanderDamage: ByCommander<number>;
  lastHits: ByCommander<{amount: number; order: number}>;
}

/** Each player's values by their id, computed from the log. */
export type Table = Readonly<Record<string, Tally>>;

/** A run of steps on one gauge, which share one event. */
export interface MergeWindow {
  gaugeKey: string;
  /** The player's values before the first step. */
  start: Tally;
  /** Missing while the steps net to zero. */
  eventId?: string;
  touchedAt: number;
}

export interface Session {
  game: Game;
  table: Table;
  windows: Readonly<Partial<Record<string, MergeWindow>>>;
}

export interface Moment {
  /** Milliseconds since 1970; only ever shown. */
  wall: number;
  /** Milliseconds on a clock that cannot be set. */
  monotonic: number;
}
