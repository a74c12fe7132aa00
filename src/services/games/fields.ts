import * as v from 'valibot';
import {COMMANDER_INDEXES, COUNTERS, FLAGS} from '../../game/moves';
import type {Schema} from '../../types/schema';

/** A `Date` holds no more, and formatting one beyond it throws. */
const MAX_TIME = 8.64e15;
const DIGITS = /^\d{1,15}$/;

const isInteger = (input: unknown): input is number => Number.isInteger(input);

// Launch checks every event, and one custom check costs far less than a pipe.
export const integer = v.custom<number>(Number.isInteger);
export const count = v.custom<number>(input => isInteger(input) && input >= 0);
export const time = v.custom<number>(
  input => isInteger(input) && Math.abs(input) <= MAX_TIME,
);
export const eventId = v.custom<string>(
  input => typeof input === 'string' && DIGITS.test(input),
);
export const text = v.string();
export const flag = v.optional(v.boolean());

export const commander = {
  sourcePlayerId: text,
  commanderIndex: v.picklist(COMMANDER_INDEXES),
};
export const cell = {
  type: v.literal('commander'),
  playerId: text,
  ...commander,
};
export const plainGauge = {
  type: v.picklist(['life', ...COUNTERS]),
  playerId: text,
};
export const flagChange = {
  type: v.picklist(FLAGS),
  playerId: text,
  on: v.boolean(),
};
export const roll = {
  type: v.literal('dice'),
  playerId: v.optional(text),
  diceSides: count,
  diceResults: v.array(count),
};
export const reset = {type: v.literal('reset')};
export const stamp = {
  id: eventId,
  at: time,
  undone: v.boolean(),
  redoable: flag,
};

type Typed = v.GenericSchema & {
  entries: {type: {literal: string} | {options: readonly string[]}};
};

/** Like `v.variant('type', …)`, which tries each option in turn and words an issue for every miss. */
export const byType = <Option extends Typed>(
  options: Option[],
): Schema<v.InferOutput<Option>> => {
  const schemas = new Map<unknown, Option>();
  for (const option of options) {
    const {type} = option.entries;
    for (const name of 'literal' in type ? [type.literal] : type.options) {
      schemas.set(name, option);
    }
  }
  return v.lazy(input => schemas.get(Object(input).type) ?? v.never());
};
