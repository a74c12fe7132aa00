import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../../theme';
import Layer from '../../touch/Layer';
import UnsavedNotice from '../status/UnsavedNotice';
import {useAndroidKeyboard} from '../../hooks/useAndroidKeyboard';

interface ScreenProps {
  /** For a screen with no navigation bar above it. */
  bare?: boolean;
  /** Covers the screen, and hides it from a screen reader. */
  dialog?: ReactNode;
  children: ReactNode;
}

/** Keeps content clear of the system's bars, and at a readable width on a tablet. */
const Screen = ({bare, dialog, children}: ScreenProps) => {
  const {top, bottom} = useSafeAreaInsets();
  const keyboard = useAndroidKeyboard();
  return (
    <>
      <Layer
        covered={!!dialog}
        style={[
          styles.screen,
          {paddingBottom: bottom + keyboard},
          bare && {paddingTop: top},
        ]}>
        <UnsavedNotice style={styles.notice} />
        {children}
      </Layer>
      {dialog || null}
    </>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center'},
  notice: {padding: space.sm},
});

export default Screen;
