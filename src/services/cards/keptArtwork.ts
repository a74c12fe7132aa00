import {fromByteArray} from 'base64-js';
import type {Device} from '../../types/device';

/** The image library can only empty its whole cache, so artwork is copied out of it first. */
export const clearImagesExcept = async (
  {artworkStorage, readCachedImage, clearImageCache}: Device,
  artUrls: string[],
): Promise<void> => {
  const copies: Record<string, string> = {};
  for (const url of new Set(artUrls)) {
    const bytes = await readCachedImage(url);
    if (bytes) {
      copies[url] =
        `data:image/jpeg;base64,${fromByteArray(new Uint8Array(bytes))}`;
    }
  }
  // On a full phone there is room for the copies only after this.
  await clearImageCache();
  const stored = await artworkStorage.getAllKeys();
  await artworkStorage.removeMany(stored.filter(url => !artUrls.includes(url)));
  await artworkStorage.setMany(copies);
};

/** A `data:` address, if this picture was kept. */
export const keptCopy = (
  {artworkStorage}: Device,
  url: string,
): Promise<string | null> =>
  artworkStorage.getMany([url]).then(
    copies => copies[url],
    () => null,
  );
