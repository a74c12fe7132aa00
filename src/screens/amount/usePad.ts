import {replaceEqualDeep} from '@tanstack/react-query';
import {useMemo} from 'react';
import {lastHit} from '../../game/commanders';
import {LETHAL_COMMANDER_DAMAGE} from '../../game/elimination';
import {lethalAmounts} from '../../game/forecast';
import type {Move} from '../../game/moves';
import type {Session} from '../../game/types';
import {requireSession} from '../../state/gameStore';
import {useSession, useStores} from '../../state/hooks';
import {announce} from '../../touch/screenReader';
import {describeEntry} from '../../wording/describeEntry';
import {padSubtitles} from './padWording';
import {answerTo, currentDraft} from './requests';
import type {AmountRequest} from './requests';

/** A pad has a key for each amount up to this, where there is room. */
export const MOST_AMOUNT = LETHAL_COMMANDER_DAMAGE;

export interface Pad {
  subtitles: string[];
  lethal: number[];
  /** The commander's last hit, or the amount that is being corrected. */
  marked?: number;
}

const padOf = (session: Session, request: AmountRequest): Pad => {
  const {tallies} = session;
  const draft = currentDraft(tallies, request);
  const lethal = lethalAmounts(
    session,
    size => answerTo(tallies, request, size),
    MOST_AMOUNT,
  );
  if (request.eventId) {
    const marked = Math.abs(draft.amount);
    return {subtitles: [`Entered as ${marked}`], lethal, marked};
  }
  const marked =
    draft.type === 'commander' ? lastHit(tallies, draft) : undefined;
  return {subtitles: padSubtitles(session, draft), lethal, marked};
};

/** What a pad shows. It keeps its identity while that stays the same, so other players' taps do not redraw it. */
export const usePad = (request: AmountRequest): Pad =>
  useSession(
    useMemo(() => {
      let seen: Session | undefined;
      let pad: Pad;
      return session => {
        if (session !== seen) {
          seen = session;
          pad = replaceEqualDeep(pad, padOf(session, request));
        }
        return pad;
      };
    }, [request]),
  );

/** Plays an amount, or another move in its place, as one event. */
export const useAnswer = (
  request: AmountRequest,
  onDone: () => void,
): ((answer: number | Move) => void) => {
  const {games, tick} = useStores();
  const now = () => requireSession(games.getState());
  return answer => {
    const move =
      typeof answer === 'number'
        ? answerTo(now().tallies, request, answer)
        : answer;
    onDone();
    const entry = games.dispatch(move) && now().latest;
    if (entry) {
      const {what, details} = describeEntry(entry, now().game.players);
      tick();
      announce([what, ...details].join('. '));
    }
  };
};
