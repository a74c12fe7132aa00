import {Text, View} from 'react-native';
import {useStore} from 'zustand';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {PROBLEM_DETAILS} from '../../wording/terms';
import {useGameWhileFocused} from '../../navigation/useGameWhileFocused';
import {useStores} from '../../state/hooks';
import {common, type} from '../../theme';
import ResumeCard from './ResumeCard';

interface PlayOptionsProps {
  onResume: () => void;
  onNewGame: () => void;
}

const PlayOptions = ({onResume, onNewGame}: PlayOptionsProps) => {
  const {session, problem} = useGameWhileFocused();
  const preferencesProblem = useStore(
    useStores().storage,
    state => state.preferencesProblem,
  );
  const active = session?.game.status === 'active';
  return (
    <View style={common.stack}>
      {problem && (
        <Notice
          title="Couldn’t open your last game"
          detail={PROBLEM_DETAILS[problem]}
        />
      )}
      {preferencesProblem && (
        <Notice
          title="Couldn’t read your preferences"
          detail={PROBLEM_DETAILS[preferencesProblem]}
        />
      )}
      {active ? (
        <ResumeCard session={session} onPress={onResume} />
      ) : (
        <View style={[common.card, common.padded, common.stack]}>
          <Text style={type.title}>Start your first game</Text>
          <Text style={type.caption}>
            Lay the phone in the middle of the table. Up to six players can use
            it at once.
          </Text>
        </View>
      )}
      <Button
        testID="home-new-game"
        tone={active ? 'plain' : 'primary'}
        icon="plus"
        label="New game"
        onPress={onNewGame}
      />
    </View>
  );
};

export default PlayOptions;
