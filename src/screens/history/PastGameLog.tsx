import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Notice from '../../components/status/Notice';
import Standings from '../../components/players/Standings';
import {openSession} from '../../game/replay';
import type {Game} from '../../game/types';
import type {Gaps} from '../../services/games/readLog';
import {common, space, type} from '../../theme';
import {gapsText} from '../../wording/storage';
import {outcomeText} from '../../wording/terms';
import EventLog from './EventLog';
import {gameCaption} from './gameCaption';

interface PastGameLogProps {
  game: Game;
  gaps?: Gaps;
  /** Goes under the result. */
  children: ReactNode;
}

const PastGameLog = ({game, gaps, children}: PastGameLogProps) => {
  const session = useMemo(() => openSession(game), [game]);
  return (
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
          {gaps && (
            <Notice title="Part of it is damaged" detail={gapsText(gaps)} />
          )}
          <Standings session={session} />
          {children}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  summary: {marginHorizontal: space.lg},
});

export default PastGameLog;
