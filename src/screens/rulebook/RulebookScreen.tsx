import {useCallback, useDeferredValue, useState} from 'react';
import Awaiting from '../../components/Awaiting';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import type {RouteProps} from '../../navigation/routes';
import type {RuleHit} from '../../services/rulebook/search';
import {useRulebook} from '../../state/rulebook';
import Contents from './Contents';
import Hits from './Hits';

const RulebookScreen = ({navigation}: RouteProps<'Rulebook'>) => {
  const rulebook = useRulebook();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const openHit = useCallback(
    ({part, passageIndex}: RuleHit) =>
      navigation.navigate('RulePart', {
        id: part.id,
        title: part.heading,
        passageIndex,
      }),
    [navigation],
  );

  const body = () => {
    if (!rulebook.data) {
      return <Awaiting query={rulebook} failure="Couldn’t open the rulebook" />;
    }
    return query ? (
      <Hits query={query} search={rulebook.data.search} onOpen={openHit} />
    ) : (
      <Contents
        book={rulebook.data.book}
        onChapter={(number, title) =>
          navigation.navigate('RuleChapter', {number, title})
        }
        onPart={id => navigation.navigate('RulePart', {id, title: id})}
      />
    );
  };

  return (
    <Screen>
      <SearchField
        testID="rules-input"
        label="Words or a rule number"
        value={typed}
        onChangeText={setTyped}
      />
      {body()}
    </Screen>
  );
};

export default RulebookScreen;
