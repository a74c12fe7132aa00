import {useEffect, useState} from 'react';
import {useStores} from '../state/hooks';
import type {CachedImageProps} from '../types/device';

export type Picture = Pick<CachedImageProps, 'uri' | 'onError'>;

/** What to draw. After a failure that is nothing, until the connection returns or artwork is chosen. */
export const usePicture = (uri?: string): Picture | undefined => {
  const {device, cards} = useStores();
  const [failedUri, setFailedUri] = useState<string>();

  useEffect(() => {
    if (failedUri) {
      const retry = () => setFailedUri(undefined);
      const stops = [device.onReconnect(retry), cards.artwork.subscribe(retry)];
      return () => stops.forEach(stop => stop());
    }
  }, [device, cards, failedUri]);

  return uri && uri !== failedUri
    ? {uri, onError: () => setFailedUri(uri)}
    : undefined;
};
