import {useCallback, useEffect, useRef, useState} from 'react';
import {failureOf} from '../../services/cards/cardError';
import type {CardFailure} from '../../services/cards/cardError';
import {findCard} from '../../services/scan/findCard';
import {watchForSteadyTitle} from '../../services/scan/steady';
import {readTitle} from '../../services/scan/title';
import type {Title} from '../../services/scan/title';
import {useStores} from '../../state/hooks';
import type {Card} from '../../types/card';

export interface Scanner {
  title?: Title;
  status?: 'lookingUp' | CardFailure;
  onText: (recognised: string) => void;
  lookUp: (title: Title) => void;
}

const ADVICE_AFTER_MS = 4000;

export const useScanner = (
  inFront: boolean,
  onFound: (card: Card) => void,
): Scanner => {
  const {cards, device} = useStores();
  const [title, setTitle] = useState<Title>();
  const [status, setStatus] = useState<Scanner['status']>();
  const [steady, setSteady] = useState(false);
  const [isSteady] = useState(watchForSteadyTitle);
  /** A card that stays in view is looked up by itself only once. A tap can still ask again. */
  const askedKey = useRef<string>(undefined);
  const pending = useRef<AbortController>(undefined);

  // A card must not open over whatever the user has gone on to.
  useEffect(
    () => () => {
      if (pending.current) {
        pending.current.abort();
        pending.current = askedKey.current = undefined;
      }
      setStatus(undefined);
      setSteady(false);
    },
    [inFront],
  );

  useEffect(() => {
    if (inFront && !steady) {
      const timer = setTimeout(() => {
        askedKey.current = undefined;
        setStatus(shown => shown ?? 'notFound');
      }, ADVICE_AFTER_MS);
      return () => clearTimeout(timer);
    }
  }, [inFront, steady]);

  // The connection may be back by the time the same card is shown again.
  useEffect(() => {
    if (status === 'unavailable' && !steady) {
      askedKey.current = undefined;
    }
  }, [status, steady]);

  const lookUp = useCallback(
    async (wanted: Title) => {
      if (pending.current && askedKey.current === wanted.key) {
        return;
      }
      pending.current?.abort();
      pending.current = new AbortController();
      const {signal} = pending.current;
      askedKey.current = wanted.key;
      setStatus('lookingUp');
      const outcome = await findCard(
        wanted,
        reading => cards.source.named(reading, signal),
        device.isOnline,
      ).catch(failureOf);
      if (signal.aborted) {
        return;
      }
      pending.current = undefined;
      if (typeof outcome === 'string') {
        setStatus(outcome);
      } else {
        onFound(outcome);
      }
    },
    [cards, device, onFound],
  );

  const onText = useCallback(
    (recognised: string) => {
      const seen = readTitle(recognised);
      const held = isSteady(seen?.key);
      setSteady(held);
      // The last title stays, to be tapped, through frames that show none.
      if (!seen) {
        return;
      }
      setTitle(last =>
        last?.readings.join() === seen.readings.join() ? last : seen,
      );
      if (held && seen.key !== askedKey.current) {
        lookUp(seen);
      }
    },
    [isSteady, lookUp],
  );

  return {title, status, onText, lookUp};
};
