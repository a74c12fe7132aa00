import {StyleSheet, Text, View} from 'react-native';
import Button from '../../components/Button';
import Dialog from '../../components/frames/Dialog';
import Grid from '../../components/frames/Grid';
import Icon from '../../components/Icon';
import Standings from '../../components/players/Standings';
import type {RouteProps} from '../../navigation/routes';
import {useSession, useStores} from '../../state/hooks';
import {colors, common, type} from '../../theme';
import {useAnnouncement} from '../../touch/screenReader';
import {outcomeText} from '../../wording/terms';

const ResultView = ({navigation}: Pick<RouteProps<'Table'>, 'navigation'>) => {
  const {games} = useStores();
  const session = useSession(whole => whole);
  const {game} = session;
  const {format, startingLife} = game;
  useAnnouncement(outcomeText(game));

  const actions = (
    <Grid columns={2}>
      <Button
        testID="result-rematch"
        tone="primary"
        icon="restart"
        label="Rematch"
        onPress={() => games.start(game)}
        style={styles.action}
      />
      <Button
        testID="result-change-players"
        label="Change players"
        onPress={() => navigation.replace('Setup', {format, startingLife})}
        style={styles.action}
      />
      <Button
        testID="result-back"
        label="Back to game"
        onPress={() => games.dispatch({type: 'reopen'})}
        style={styles.action}
      />
      <Button
        testID="result-home"
        label="Home"
        onPress={() => navigation.popTo('Home')}
        style={styles.action}
      />
    </Grid>
  );

  return (
    <Dialog footer={actions}>
      <View style={[common.row, common.centre]}>
        <Icon
          name={game.winnerPlayerId ? 'trophy' : 'flag-checkered'}
          size={36}
          color={colors.amber}
        />
        <Text
          testID="result-title"
          role="heading"
          style={[type.display, common.shrink, styles.title]}>
          {outcomeText(game)}
        </Text>
      </View>
      <Standings session={session} />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  title: {fontSize: 28},
  action: {flexGrow: 1, paddingHorizontal: 2},
});

export default ResultView;
