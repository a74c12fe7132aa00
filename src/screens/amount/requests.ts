import {keywordsOf} from '../../game/commanders';
import {victimsOf} from '../../game/elimination';
import {lifelinkGainer} from '../../game/hits';
import type {Change, DamageCell, Move} from '../../game/moves';
import type {Tallies} from '../../game/types';

/** A change whose amount gives only its sign, until one is entered. */
export type Draft = Extract<Change, {amount: number}>;

/** What a pad is asking for. */
export interface AmountRequest {
  draft: Draft;
  /** The event that the answer corrects. */
  eventId?: string;
  /** What the pad shows in place of its amounts. */
  step?: 'commander' | 'player' | 'keypad';
  /** The pad began by asking which partner. */
  askedWhich?: boolean;
}

export type LifeAction = 'lose' | 'gain' | 'set' | 'each' | 'drain';

export const hitRequest = (
  cell: DamageCell,
  askWhich = false,
): AmountRequest => ({
  draft: {...cell, amount: 1},
  step: askWhich ? 'commander' : undefined,
  askedWhich: askWhich,
});

export const lifeRequest = (
  action: LifeAction,
  playerId: string,
): AmountRequest => {
  const drafts: Record<LifeAction, Draft> = {
    lose: {type: 'life', playerId, mode: 'add', amount: -1},
    gain: {type: 'life', playerId, mode: 'add', amount: 1},
    set: {type: 'life', playerId, mode: 'set', amount: 1},
    each: {type: 'eachOpponent', playerId, amount: 1, victimIds: []},
    drain: {type: 'drain', playerId, amount: 1, victimIds: [], gain: 'total'},
  };
  return {draft: drafts[action]};
};

/** The draft with the commander's keywords and the players in the game as they are now. */
export const currentDraft = (
  tallies: Tallies,
  {draft, eventId}: AmountRequest,
): Draft => {
  if (eventId || 'mode' in draft) {
    return draft;
  }
  if (draft.type === 'commander') {
    const {lifelink, infect, toxic} = keywordsOf(tallies, draft);
    return {...draft, lifelink, infect, toxic};
  }
  const {playerId, victimIds} = draft;
  return {
    ...draft,
    victimIds: victimsOf(tallies, playerId, victimIds.includes(playerId)),
  };
};

export const answerTo = (
  tallies: Tallies,
  request: AmountRequest,
  size: number,
): Move => {
  const draft = currentDraft(tallies, request);
  const change = {...draft, amount: draft.amount < 0 ? 0 - size : size};
  return request.eventId
    ? {type: 'correction', eventId: request.eventId, change}
    : change;
};

/** One's own commander with lifelink: someone has to be named as its controller. */
export const lacksController = (tallies: Tallies, draft: Draft): boolean =>
  draft.type === 'commander' &&
  draft.amount > 0 &&
  !!draft.lifelink &&
  !lifelinkGainer(draft) &&
  Object.keys(tallies).length > 1;

/** The request one step earlier, unless it is at its first. */
export const stepBack = (request: AmountRequest): AmountRequest | undefined => {
  if (request.step) {
    return request.step === 'commander'
      ? undefined
      : {...request, step: undefined};
  }
  return request.askedWhich ? {...request, step: 'commander'} : undefined;
};
