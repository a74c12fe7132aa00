import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import Notice from '../../components/status/Notice';
import {useCardLibrary} from '../../state/cards';
import {space} from '../../theme';

const WaitingNotice = () => {
  const {paused, lookingUp} = useStore(useCardLibrary().traffic);
  if (!paused) {
    return null;
  }
  return (
    <View style={styles.notice}>
      {lookingUp ? (
        <Notice
          title="Waiting for Scryfall"
          detail="It asked for a pause. The look-up will carry on by itself."
        />
      ) : (
        <Notice
          title="Scryfall asked for a pause"
          detail="A new look-up will wait until it is over."
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {paddingHorizontal: space.lg, paddingVertical: space.xs},
});

export default WaitingNotice;
