import FastImage from 'react-native-fast-image';

export const clearImageCache = async (): Promise<void> => {
  await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
};
