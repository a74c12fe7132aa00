import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useCardLibrary} from '../../state/cards';
import {space} from '../../theme';
import Notice from '../../components/Notice';

const WaitingNotice = () =>
  useStore(useCardLibrary().waiting) ? (
    <View style={styles.notice}>
      <Notice
        title="Waiting for Scryfall"
        detail="It asked for a pause. The look-up will carry on by itself."
      />
    </View>
  ) : null;

const styles = StyleSheet.create({
  notice: {paddingHorizontal: space.lg, paddingVertical: space.xs},
});

export default WaitingNotice;
