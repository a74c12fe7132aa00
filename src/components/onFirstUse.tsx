import {useEffect, useState} from 'react';
import type {ComponentType} from 'react';
import {useErrorBoundary} from 'react-error-boundary';

/** Loads a screen's code when it is first shown. `React.lazy` would hold it back for 300 ms. */
export const onFirstUse = <Props extends object>(
  load: () => Promise<{default: ComponentType<Props>}>,
): ComponentType<Props> => {
  let cached: Awaited<ReturnType<typeof load>> | undefined;
  return function Deferred(props: Props) {
    const [screen, setScreen] = useState(cached);
    const {showBoundary} = useErrorBoundary();
    useEffect(() => {
      if (!screen) {
        load().then(loaded => {
          cached = loaded;
          setScreen(loaded);
        }, showBoundary);
      }
    }, [screen, showBoundary]);
    return screen ? <screen.default {...props} /> : null;
  };
};
