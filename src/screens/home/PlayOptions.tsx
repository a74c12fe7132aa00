import {Text, View} from 'react-native';
import Button from '../../components/Button';
import {useGameWhileFocused} from '../../navigation/useGameWhileFocused';
import {common, type} from '../../theme';
import ResumeCard from './ResumeCard';
import StorageNotices from './StorageNotices';

interface PlayOptionsProps {
  onResume: () => void;
  onNewGame: () => void;
}

const PlayOptions = ({onResume, onNewGame}: PlayOptionsProps) => {
  const {session} = useGameWhileFocused();
  const active = session?.game.status === 'active';
  return (
    <View style={common.stack}>
      <StorageNotices />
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
