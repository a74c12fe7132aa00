import {useCallback, useEffect, useRef, useState} from 'react';
import {failureOf} from '../../services/cards/cardError';
import type {CardFailure} from '../../services/cards/cardError';
import {cleanTitle, watchForSteadyTitle} from '../../services/scan';
import {fold} from '../../services/text';
import {useCardLibrary} from '../../state/cards';
import type {Card} from '../../types/card';

export interface Scanner {
  title: string;
  status?: 'lookingUp' | CardFailure;
  onText: (recognised: string) => void;
  lookUp: (title: string) => void;
}

export const useScanner = (
  inFront: boolean,
  onFound: (card: Card) => void,
): Scanner => {
  const {source} = useCardLibrary();
  const [title, setTitle] = useState('');
  const [status, setStatus] = useState<Scanner['status']>();
  const [isSteady] = useState(watchForSteadyTitle);
  /** Each text is looked up by itself only once. A tap can still ask again. */
  const tried = useRef(new Set<string>());
  const pending = useRef<AbortController>(undefined);

  // A card must not open over whatever the user has gone on to.
  useEffect(() => () => pending.current?.abort(), [inFront]);

  const lookUp = useCallback(
    async (name: string) => {
      if (pending.current) {
        return;
      }
      pending.current = new AbortController();
      const {signal} = pending.current;
      tried.current.add(fold(name));
      setStatus('lookingUp');
      try {
        const card = await source.named(name, signal);
        setStatus(undefined);
        if (!signal.aborted) {
          onFound(card);
        }
      } catch (error) {
        setStatus(signal.aborted ? undefined : failureOf(error));
      }
      pending.current = undefined;
    },
    [source, onFound],
  );

  const onText = useCallback(
    (recognised: string) => {
      const seen = cleanTitle(recognised);
      // The last name stays, to be tapped, through frames that show none.
      setTitle(last => seen || last);
      if (isSteady(seen) && !tried.current.has(fold(seen))) {
        lookUp(seen);
      }
    },
    [isSteady, lookUp],
  );

  return {title, status, onText, lookUp};
};
