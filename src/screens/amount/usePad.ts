import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {lastHit} from '../../game/commanders';
import {LETHAL_COMMANDER_DAMAGE} from '../../game/elimination';
import {lethalAmounts} from '../../game/forecast';
import type {Move} from '../../game/moves';
import type {Session} from '../../game/types';
import {requireSession} from '../../state/gameStore';
import {useSession, useStores} from '../../state/hooks';
import {announce} from '../../touch/screenReader';
import {describeEntry} from '../../wording/describeEntry';
import {padSubtitle} from './padWording';
import {answerTo, currentDraft} from './requests';
import type {AmountRequest} from './requests';

/** A pad has a key for each amount up to this, where there is room. */
export const MOST_AMOUNT = LETHAL_COMMANDER_DAMAGE;

export interface Pad {
  subtitle: string;
  lethal: number[];
  /** The commander's last hit, or the amount that is being corrected. */
  marked?: number;
}

/** What a pad shows. It is flat while selected, so that other players' taps do not redraw the pad. */
export const usePad = (request: AmountRequest): Pad => {
  const select = useMemo(() => {
    const work = (session: Session) => {
      const draft = currentDraft(session.tallies, request);
      const lethal = lethalAmounts(
        session,
        size => answerTo(session.tallies, request, size),
        MOST_AMOUNT,
      );
      if (request.eventId) {
        const size = Math.abs(draft.amount);
        return [`Entered as ${size}`, size, ...lethal] as const;
      }
      const marked =
        draft.type === 'commander'
          ? lastHit(session.tallies, draft)
          : undefined;
      return [padSubtitle(session, draft), marked, ...lethal] as const;
    };
    // React asks several times for each change.
    let last: {session: Session; result: ReturnType<typeof work>} | undefined;
    return (session: Session) => {
      last =
        last?.session === session ? last : {session, result: work(session)};
      return last.result;
    };
  }, [request]);
  const [subtitle, marked, ...lethal] = useSession(useShallow(select));
  return {subtitle, marked, lethal};
};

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
