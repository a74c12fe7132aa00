import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

/** The keyboard's height on Android, where an edge-to-edge window is not resized for it. */
export const useAndroidKeyboard = (): number => {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscriptions = [
        Keyboard.addListener('keyboardDidShow', event =>
          setHeight(event.endCoordinates.height),
        ),
        Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    }
  }, []);
  return height;
};
