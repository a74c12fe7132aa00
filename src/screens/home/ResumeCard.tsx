import {StyleSheet, Text, View} from 'react-native';
import Icon from '../../components/Icon';
import Standings from '../../components/players/Standings';
import Tappable from '../../components/Tappable';
import {FORMAT_NAMES} from '../../wording/terms';
import type {Session} from '../../game/types';
import {colors, common, radius, type} from '../../theme';

interface ResumeCardProps {
  session: Session;
  onPress: () => void;
}

const ResumeCard = ({session, onPress}: ResumeCardProps) => (
  <Tappable
    testID="home-resume"
    onPress={onPress}
    style={[common.card, common.padded, styles.card]}>
    <View style={common.row}>
      <View style={common.fill}>
        <Text style={type.title}>Resume game</Text>
        <Text style={type.caption}>{FORMAT_NAMES[session.game.format]}</Text>
      </View>
      <View style={[common.centre, styles.play]}>
        <Icon name="play" size={28} color={colors.onBright} />
      </View>
    </View>
    <Standings session={session} />
  </Tappable>
);

const styles = StyleSheet.create({
  card: {borderWidth: 1, borderColor: colors.accent},
  play: {
    width: 48,
    height: 48,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});

export default ResumeCard;
