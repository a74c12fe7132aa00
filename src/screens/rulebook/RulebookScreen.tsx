import {useDeferredValue, useState} from 'react';
import Awaiting from '../../components/status/Awaiting';
import Screen from '../../components/frames/Screen';
import SearchField from '../../components/SearchField';
import type {RouteProps} from '../../navigation/routes';
import {useRulebook} from '../../state/rulebook';
import Contents from './Contents';
import Hits from './Hits';

const RulebookScreen = ({navigation}: RouteProps<'Rulebook'>) => {
  const rulebook = useRulebook();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());

  const body = () => {
    if (!rulebook.data) {
      return <Awaiting query={rulebook} failure="Couldn’t open the rulebook" />;
    }
    return query ? (
      <Hits typed={query} search={rulebook.data.search} />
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
        // Makes the index while the keyboard slides in.
        onFocus={() => rulebook.data?.search('')}
      />
      {body()}
    </Screen>
  );
};

export default RulebookScreen;
