import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export const setKeepAwake = (on: boolean): void =>
  on ? activateKeepAwake() : deactivateKeepAwake();
