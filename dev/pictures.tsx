import type {CachedImageProps, GradientProps} from '../src/types/device';

export const readCachedImage = (
  uri: string,
): Promise<ArrayBuffer | undefined> =>
  fetch(uri, {cache: 'force-cache'}).then(
    response => (response.ok ? response.arrayBuffer() : undefined),
    () => undefined,
  );

export const CachedImage = ({uri, fit, onError}: CachedImageProps) => (
  <img
    alt=""
    className="fill"
    src={uri}
    onError={onError}
    style={{objectFit: fit}}
  />
);

export const Gradient = ({colors}: GradientProps) => (
  <div
    className="fill"
    style={{background: `linear-gradient(${colors.join()})`}}
  />
);
