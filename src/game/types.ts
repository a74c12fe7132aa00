import type {
  Adjustment,
  Counter,
  Effect,
  Flag,
  Hit,
  Keywords,
  Move,
} from './moves';

export const FORMATS = ['commander', 'standard', 'modern', 'custom'] as const;
export const RESULTS = ['winner', 'draw', 'none'] as const;

export type Format = (typeof FORMATS)[number];
export type EliminationReason = 'conceded' | 'commander' | 'poison' | 'life';

/** What a player chooses about themselves. None of it is an event. */
export interface Profile {
  name: string;
  color: string;
  partner: boolean;
  /** The names of the first and second commander; '' for none. */
  commanders?: [string, string];
  artCardId?: string;
  artName?: string;
  artUrl?: string;
  artist?: string;
}

export interface Player extends Profile {
  id: string;
  seat: number;
}

export interface GameEvent {
  /** Ids count up along the log. */
  id: string;
  at: number;
  move: Move;
  undone: boolean;
  /** What it did until it was undone. */
  undoneEffects?: Effect[];
  redoable?: boolean;
}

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

/** The hits that make up a cell, newest on top. */
export interface HitStack {
  hit: Hit;
  /** Those not taken back. */
  points: number;
  under?: HitStack;
}

/** One player's values. */
export interface Tally
  extends Record<'life' | Counter, number>, Record<Flag, boolean> {
  commanderDamage: ByCommander<number>;
  hitsTaken: ByCommander<HitStack>;
  /** Of the player's own commanders. */
  keywords: ByCommander<Keywords>;
  /** The amount last entered for each of the player's own commanders. */
  lastHits: ByCommander<number>;
}

/** By player id. */
export type Tallies = Readonly<Record<string, Tally>>;

/** An event as it worked out. Entries chain back to the game's first. */
export interface Entry {
  event: GameEvent;
  /** The event's move, as last corrected. */
  move: Move;
  /** Neither undone nor removed. */
  inEffect: boolean;
  effects: Effect[];
  before: Tallies;
  after: Tallies;
  previous?: Entry;
}

/** A run of steps on one gauge, which share one event. */
export interface MergeWindow {
  move: Adjustment | Hit;
  /** Missing while the steps net to zero. */
  eventId?: string;
  /** Everyone whose numbers the steps have moved. */
  playerIds: string[];
  touchedAt: number;
}

/** A game and all that is computed from it. */
export interface Session {
  game: Game;
  tallies: Tallies;
  latest?: Entry;
  /** By player id. */
  windows: Readonly<Partial<Record<string, MergeWindow>>>;
}

export interface Moment {
  /** Milliseconds since 1970; only ever shown. */
  wall: number;
  /** Milliseconds on a clock that cannot be set. */
  monotonic: number;
}
