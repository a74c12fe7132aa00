import {StyleSheet} from 'react-native';
import FastImage from 'react-native-fast-image';
import {CARD_HEADERS} from '../services/cards/headers';
import type {CachedImageProps} from '../types/device';

export const readCachedImage = async (
  uri: string,
): Promise<ArrayBuffer | undefined> => {
  const file = await FastImage.getCachePath({uri, cache: 'cacheOnly'});
  return file.ok
    ? (await fetch(`file://${file.path}`)).arrayBuffer()
    : undefined;
};

export const clearImageCache = async (): Promise<void> => {
  await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
};

const CachedImage = ({uri, fit, onError}: CachedImageProps) => (
  <FastImage
    source={{uri, headers: CARD_HEADERS}}
    resizeMode={fit}
    onError={onError}
    style={StyleSheet.absoluteFill}
  />
);

export default CachedImage;
