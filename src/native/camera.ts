import {Linking} from 'react-native';
import {VisionCamera, getDefaultCameraDevice} from 'react-native-vision-camera';
import type {Camera} from '../types/camera';
import Viewfinder from './Viewfinder';

const ACCESS = {
  authorized: 'granted',
  'not-determined': 'unasked',
  denied: 'denied',
  restricted: 'denied',
} as const;

export const camera: Camera = {
  access: async () =>
    (await getDefaultCameraDevice('back'))
      ? ACCESS[VisionCamera.cameraPermissionStatus]
      : 'absent',
  ask: () => VisionCamera.requestCameraPermission(),
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
