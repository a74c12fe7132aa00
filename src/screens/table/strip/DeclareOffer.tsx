import {StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import Tappable from '../../../components/Tappable';
import {offeredOutcome} from '../../../game/elimination';
import {useSession, useStores} from '../../../state/hooks';
import {TOUCH, colors, common, radius, space, type} from '../../../theme';
import FittedText from '../../../components/FittedText';

interface DeclareOfferProps {
  room: number;
}

const DeclareOffer = ({room}: DeclareOfferProps) => {
  const {games} = useStores();
  const outcome = useSession(useShallow(offeredOutcome));
  if (!outcome) {
    return null;
  }
  const label = `Declare ${outcome.result}`;
  return (
    <Tappable
      testID="declare-result"
      aria-label={label}
      onPress={() => games.dispatch({type: 'finish', outcome})}
      style={[{width: Math.min(room, 180), height: TOUCH}, common.centre]}>
      <View style={[common.centre, styles.pill]}>
        <FittedText
          style={[type.centred, styles.label, room > 140 && styles.large]}>
          {label}
        </FittedText>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    alignSelf: 'stretch',
    marginVertical: space.xs,
    marginHorizontal: 1,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  label: {color: colors.onBright, fontSize: 12},
  large: {fontSize: 18},
});

export default DeclareOffer;
