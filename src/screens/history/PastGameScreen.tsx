import {StyleSheet, Text, View} from 'react-native';
import Awaiting from '../../components/Awaiting';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import Standings from '../../components/Standings';
import {PROBLEM_DETAILS, outcomeText} from '../../wording/terms';
import {openSession} from '../../game/replay';
import type {RouteProps} from '../../navigation/routes';
import {usePastGame} from '../../state/pastGames';
import {common, space, type} from '../../theme';
import EventLog from './EventLog';
import {gameCaption} from './gameCaption';

const PastGameScreen = ({route}: RouteProps<'PastGame'>) => {
  const query = usePastGame(route.params.gameKey);
  if (!query.data) {
    return <Awaiting query={query} failure="Couldn’t read this game" />;
  }
  const {value: game, problem} = query.data;
  if (problem) {
    return (
      <EmptyState
        icon="file-alert-outline"
        title="Couldn’t open this game"
        detail={PROBLEM_DETAILS[problem]}
      />
    );
  }
  const session = openSession(game);
  return (
    <Screen>
      <EventLog
        session={session}
        header={
          <View style={[common.card, common.padded, styles.summary]}>
            <View>
              <Text role="heading" style={type.title}>
                {outcomeText(game)}
              </Text>
              <Text style={type.caption}>{gameCaption(game)}</Text>
            </View>
            <Standings session={session} />
          </View>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: {marginHorizontal: space.lg},
});

export default PastGameScreen;
