import {StyleSheet, Text} from 'react-native';
import type {StyleProp, TextStyle} from 'react-native';
import {useRulebook} from '../../state/rulebook';
import {colors, type} from '../../theme';
import {useOpen} from './useOpen';

interface LinkedTextProps {
  text: string;
  style?: StyleProp<TextStyle>;
}

/** Keeps "rule 704" on one line, as one target. */
const unbroken = (words: string) => words.replace(/ (?=\d)/, '\u00a0');

const LinkedText = ({text, style}: LinkedTextProps) => {
  const spans = useRulebook().data?.link(text);
  const open = useOpen();
  return (
    <Text selectable style={[type.prose, style]}>
      {spans?.map(({text: words, destination}, index) =>
        destination ? (
          <Text
            key={index}
            testID="rule-link"
            role="link"
            onPress={() => open(destination)}
            style={styles.link}>
            {unbroken(words)}
          </Text>
        ) : (
          words
        ),
      )}
    </Text>
  );
};

const styles = StyleSheet.create({
  link: {color: colors.accent, textDecorationLine: 'underline'},
});

export default LinkedText;
