import {useReducedMotion} from 'react-native-reanimated';

/** A Reanimated transition or animation, unless the system asks for less motion. */
export const useMotion = <T extends object>(style: T): T | undefined =>
  useReducedMotion() ? undefined : style;
