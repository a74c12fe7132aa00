import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useStores} from '../state/hooks';
import {space} from '../theme';
import Layer from '../touch/Layer';
import Notice from './Notice';
import {useAndroidKeyboard} from './useAndroidKeyboard';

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
  const saved = useStore(useStores().storage, state => state.saved);
  return (
    <>
      <Layer
        covered={!!dialog}
        style={[
          styles.screen,
          {paddingBottom: bottom + keyboard},
          bare && {paddingTop: top},
        ]}>
        {!saved && (
          <View style={styles.notice}>
            <Notice
              title="Not saved"
              detail="The phone’s storage may be full. Tallyward keeps trying while it is open."
            />
          </View>
        )}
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
