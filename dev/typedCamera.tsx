import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Field from '../src/components/Field';
import {space} from '../src/theme';
import type {Camera, CameraAccess, ViewfinderProps} from '../src/types/camera';

const FRAME_MS = 100;
const LABEL = 'Preview: type what the camera sees';

const Viewfinder = ({onText}: ViewfinderProps) => {
  const [seen, setSeen] = useState('');
  useEffect(() => {
    const timer = setInterval(() => onText(seen), FRAME_MS);
    return () => clearInterval(timer);
  }, [seen, onText]);
  return (
    <View style={styles.viewfinder}>
      <Field
        testID="camera-text"
        multiline
        label={LABEL}
        placeholder={LABEL}
        value={seen}
        onChangeText={setSeen}
        style={styles.field}
      />
    </View>
  );
};

/** A phone remembers its answer, however often the camera is loaded. */
let access: CameraAccess = 'unasked';

export const typedCamera = (answer: CameraAccess): Camera => ({
  access: async () => access,
  ask: async () => (access = answer),
  // The preview's only camera setting is in its address.
  openSettings: () => location.replace(location.href.replace(/camera=\w+/, '')),
  Viewfinder,
});

const styles = StyleSheet.create({
  viewfinder: {flex: 1, justifyContent: 'flex-end', padding: space.lg},
  field: {paddingVertical: space.sm},
});
