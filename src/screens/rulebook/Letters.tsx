import {ScrollView, StyleSheet} from 'react-native';
import Choice from '../../components/Choice';
import {space} from '../../theme';

interface LettersProps {
  letters: string[];
  chosen?: string;
  onChoose: (letter?: string) => void;
}

const Letters = ({letters, chosen, onChoose}: LettersProps) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label="First letter"
    showsHorizontalScrollIndicator={false}
    style={styles.strip}
    contentContainerStyle={styles.letters}>
    {[undefined, ...letters].map(letter => (
      <Choice
        key={letter ?? 'all'}
        testID={`rules-letter-${letter ?? 'all'}`}
        label={letter ?? 'All'}
        selected={letter === chosen}
        onPress={() => onChoose(letter)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0},
  letters: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});

export default Letters;
