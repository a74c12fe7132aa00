import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {common} from '../theme';
import Layer from '../touch/Layer';

interface FocusLayerProps {
  children: ReactNode;
}

/** A screen takes no touch while it slides away, or before the one above it has gone. */
const FocusLayer = ({children}: FocusLayerProps) => (
  <Layer covered={!useIsFocused()} style={common.fill}>
    {children}
  </Layer>
);

export default FocusLayer;
