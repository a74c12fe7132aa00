import {useEffect, useState} from 'react';
import {keptCopy} from '../services/cards/keptArtwork';
import {useStores} from '../state/hooks';
import type {CachedImageProps} from '../types/device';

export type Picture = Pick<CachedImageProps, 'uri' | 'onError'>;

/**
 * What to draw. After a failure that is the copy which Clear cache kept, or else
 * nothing until the connection returns or artwork is chosen.
 */
export const usePicture = (uri = ''): Picture | undefined => {
  const {device, cards} = useStores();
  const [failure, setFailure] = useState<{uri: string; copy?: string}>();
  const shown = failure?.uri === uri ? failure.copy : uri;

  useEffect(() => {
    if (failure && !failure.copy) {
      const retry = () => setFailure(undefined);
      const stops = [device.onReconnect(retry), cards.artwork.subscribe(retry)];
      return () => stops.forEach(stop => stop());
    }
  }, [device, cards, failure]);

  const onError = () => {
    setFailure({uri});
    keptCopy(device, uri).then(copy => {
      if (copy && copy !== shown) {
        setFailure({uri, copy});
      }
    });
  };

  return shown ? {uri: shown, onError} : undefined;
};
