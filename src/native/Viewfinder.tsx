import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useFrameOutput} from 'react-native-vision-camera';
import {useTextRecognition} from 'react-native-vision-camera-ocr-plus';
import type {TextRecognitionOptions} from 'react-native-vision-camera-ocr-plus';
import {scheduleOnRN} from 'react-native-worklets';
import {SCAN_FRAME} from '../services/scan/frame';
import type {ViewfinderProps} from '../types/camera';

/** Frames are 9:16, and the preview shows their whole width and their middle. */
const height = (SCAN_FRAME.width / SCAN_FRAME.aspectRatio) * (9 / 16);

const RECOGNITION: TextRecognitionOptions = {
  language: 'latin',
  frameSkipThreshold: 4,
  scanRegion: {
    left: `${(100 - SCAN_FRAME.width) / 2}%`,
    top: `${(100 - height) / 2}%`,
    width: `${SCAN_FRAME.width}%`,
    height: `${height}%`,
  },
};

const Viewfinder = ({onText, onError}: ViewfinderProps) => {
  const {scanText} = useTextRecognition(RECOGNITION);
  const frames = useFrameOutput({
    pixelFormat: 'rgb',
    onFrame: frame => {
      'worklet';
      try {
        scheduleOnRN(onText, scanText(frame).resultText);
      } catch {
        // The camera library would only log it, and the scanner would seem blind.
        scheduleOnRN(onError);
      } finally {
        frame.dispose();
      }
    },
  });
  return (
    <Camera
      isActive
      device="back"
      // A phone that points down at a table cannot tell which way up it is.
      orientationSource="interface"
      resizeMode="cover"
      outputs={[frames]}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default memo(Viewfinder);
