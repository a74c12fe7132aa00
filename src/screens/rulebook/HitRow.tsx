import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import Row from '../../components/Row';
import {excerpt} from '../../services/rulebook/excerpt';
import type {Place} from '../../services/rulebook/parts';
import type {RuleQuery} from '../../services/rulebook/query';
import {colors, common, type} from '../../theme';
import {useOpen} from './useOpen';

interface HitRowProps {
  hit: Place;
  query: RuleQuery;
}

const HitRow = ({hit, query}: HitRowProps) => {
  const open = useOpen();
  const {part, passageIndex} = hit;
  const passage =
    passageIndex === undefined ? undefined : part.passages[passageIndex];
  return (
    <Row
      testID="rule-hit"
      title={passage?.label ? `${passage.label} · ${part.title}` : part.heading}
      subtitle={passage ? undefined : 'Section'}
      onPress={() => open(hit)}
      style={common.ruled}>
      {passage && (
        <Text style={type.caption}>
          {excerpt(passage, query).map(({text, matched}, index) =>
            matched ? (
              <Text key={index} testID="rule-match" style={styles.match}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  match: {
    color: colors.text,
    backgroundColor: colors.accentWash,
    fontWeight: '700',
  },
});

export default memo(HitRow);
