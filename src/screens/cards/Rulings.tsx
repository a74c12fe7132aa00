import {Text, View} from 'react-native';
import Awaiting from '../../components/status/Awaiting';
import {useRulings} from '../../state/cards';
import {common, type} from '../../theme';
import RulesText from './RulesText';

interface RulingsProps {
  cardId: string;
}

const SOURCES: Partial<Record<string, string>> = {
  wotc: 'Wizards',
  scryfall: 'Scryfall',
};

const Rulings = ({cardId}: RulingsProps) => {
  const query = useRulings(cardId);
  if (!query.data) {
    return <Awaiting query={query} failure="Rulings need a connection" />;
  }
  if (query.data.length === 0) {
    return <Text style={type.caption}>This card has no rulings.</Text>;
  }
  return query.data.map(({publishedAt, source, comment}, index) => (
    <View key={index} style={[common.card, common.padded, common.tight]}>
      <Text style={type.caption}>
        {publishedAt} · {SOURCES[source] ?? source}
      </Text>
      <RulesText text={comment} />
    </View>
  ));
};

export default Rulings;
