import {useLayoutEffect, useMemo} from 'react';
import {View} from 'react-native';
import type {ViewProps} from 'react-native';
import {TouchContext, useSurface} from './context';

interface LayerProps extends ViewProps {
  /** Nothing in a covered layer takes a touch or reaches a screen reader. */
  covered?: boolean;
  /** Makes the controls in it work whatever other fingers do. */
  crowded?: boolean;
  /** When this changes, as when the layer moves, nothing in it is what a run of taps was aimed at. */
  look?: unknown;
}

const Layer = ({covered = false, crowded, look, ...props}: LayerProps) => {
  const own = useSurface(covered ? 'covered' : look);
  const scope = useMemo(
    () => (crowded ? {...own, crowded} : own),
    [own, crowded],
  );

  useLayoutEffect(() => {
    own.surfaces[0].covered = covered;
  }, [own, covered]);

  return (
    <TouchContext value={scope}>
      <View aria-hidden={covered} collapsable={false} {...props} />
    </TouchContext>
  );
};

export default Layer;
