import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import type {Passage} from '../../services/rulebook/parts';
import {colors, space, type} from '../../theme';
import LinkedText from './LinkedText';

interface PassageTextProps {
  passage: Passage;
  found?: boolean;
}

const PassageText = ({
  passage: {label, text, examples},
  found,
}: PassageTextProps) => (
  <View
    testID={found ? 'rule-found' : 'rule'}
    style={[styles.passage, found && styles.found]}>
    {!!label && <Text style={[type.strong, styles.label]}>{label}</Text>}
    <LinkedText text={text} />
    {examples?.map((example, index) => (
      <View key={index} style={styles.example}>
        <LinkedText text={example} style={[type.italic, styles.exampleText]} />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  passage: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  found: {backgroundColor: colors.accentWash},
  label: {color: colors.accent},
  example: {
    marginTop: space.xs,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
  exampleText: {color: colors.textMuted},
});

export default memo(PassageText);
