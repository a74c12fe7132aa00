import {Linking, Platform} from 'react-native';
import {VisionCamera, getDefaultCameraDevice} from 'react-native-vision-camera';
import type {Camera} from '../types/camera';
import Viewfinder from './Viewfinder';

const ACCESS = {
  authorized: 'granted',
  'not-determined': 'unasked',
  denied: 'denied',
  restricted: 'denied',
} as const;

/** Android 9. Before it, a frame has no native buffer for the recogniser to read. */
const OLDEST_ANDROID_API = 28;

export const camera: Camera = {
  access: async () => {
    if (Platform.OS === 'android' && Platform.Version < OLDEST_ANDROID_API) {
      return 'unsupported';
    }
    return (await getDefaultCameraDevice('back'))
      ? ACCESS[VisionCamera.cameraPermissionStatus]
      : 'absent';
  },
  ask: () => VisionCamera.requestCameraPermission(),
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
