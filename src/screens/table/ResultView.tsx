import {StyleSheet, Text, View} from 'react-native';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Grid from '../../components/Grid';
import Icon from '../../components/Icon';
import Standings from '../../components/Standings';
import {outcomeText} from '../../wording/terms';
import {useSession, useStores} from '../../state/hooks';
import {colors, common, space, type} from '../../theme';

interface ResultViewProps {
  onHome: () => void;
}

const ResultView = ({onHome}: ResultViewProps) => {
  const {games} = useStores();
  const session = useSession(whole => whole);
  const {game} = session;
  return (
    <Dialog>
      <View style={common.centre}>
        <Icon
          name={game.winnerPlayerId ? 'trophy' : 'flag-checkered'}
          size={48}
          color={colors.amber}
        />
        <Text
          testID="result-title"
          role="heading"
          style={[type.display, type.centred, styles.title]}>
          {outcomeText(game)}
        </Text>
      </View>
      <Standings session={session} />
      <Button
        testID="result-rematch"
        tone="primary"
        icon="restart"
        label="Rematch"
        onPress={() => games.start(game)}
        style={styles.rematch}
      />
      <Grid columns={2}>
        <Button
          testID="result-back"
          label="Back to game"
          onPress={() => games.dispatch({kind: 'reopen'})}
          style={styles.half}
        />
        <Button
          testID="result-home"
          label="Home"
          onPress={onHome}
          style={styles.half}
        />
      </Grid>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  title: {fontSize: 28},
  rematch: {marginTop: space.sm},
  half: {paddingHorizontal: space.xs},
});

export default ResultView;
