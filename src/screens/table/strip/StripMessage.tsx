import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useStores} from '../../../state/hooks';
import {colors, common, radius, space, type} from '../../../theme';
import {useAnnouncement} from '../../../touch/screenReader';
import FittedText from '../../../components/FittedText';

export interface Message {
  text: string;
  who?: string;
}

interface StripMessageProps {
  width: number;
  message?: Message;
}

/** Says what Undo or Redo did, and otherwise whether saving is failing. */
const StripMessage = ({width, message}: StripMessageProps) => {
  const saved = useStore(useStores().storage, state => state.saved);
  useAnnouncement(saved ? undefined : 'Not saved');
  const roomy = width > 220;
  const size = [type.centred, roomy ? styles.large : styles.small];
  return (
    <View testID="table-message" style={[styles.slot, {width}]}>
      {message ? (
        <>
          <FittedText numberOfLines={roomy ? 1 : 2} style={size}>
            {width > 100
              ? message.text
              : message.text.replace('commander damage', 'hit')}
          </FittedText>
          {!!message.who && (
            <FittedText numberOfLines={1} style={[size, styles.who]}>
              {message.who}
            </FittedText>
          )}
        </>
      ) : (
        !saved && (
          <View role="alert" style={[common.centre, styles.unsaved]}>
            <FittedText style={styles.unsavedText}>Not saved</FittedText>
          </View>
        )
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  slot: {justifyContent: 'center', paddingHorizontal: 2, pointerEvents: 'none'},
  large: {fontSize: 16},
  small: {fontSize: 11},
  who: {color: colors.textMuted},
  unsaved: {
    alignSelf: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.amber,
  },
  unsavedText: {color: colors.onBright, fontSize: 14},
});

export default StripMessage;
