import {Text} from 'react-native';
import Row from '../../components/Row';
import {excerpt} from '../../services/rulebook/search';
import type {RuleHit} from '../../services/rulebook/search';
import {common, type} from '../../theme';

interface HitRowProps {
  hit: RuleHit;
  query: string;
  onPress: () => void;
}

const HitRow = ({hit: {part, passageIndex}, query, onPress}: HitRowProps) => {
  const passage =
    passageIndex === undefined ? undefined : part.passages[passageIndex];
  return (
    <Row
      testID="rule-hit"
      title={passage?.label ?? part.heading}
      subtitle={passage ? undefined : 'Section'}
      onPress={onPress}
      style={common.ruled}>
      {passage && (
        <Text numberOfLines={3} style={type.caption}>
          {excerpt(passage, query)}
        </Text>
      )}
    </Row>
  );
};

export default HitRow;
