import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import Screen from '../../components/frames/Screen';
import SearchField from '../../components/SearchField';
import WaitingNotice from './WaitingNotice';
import type {RouteProps} from '../../navigation/routes';
import {straighten} from '../../services/text';
import {useRetrySearch} from '../../state/cards';
import type {CardRef} from '../../state/cards';
import RecentSearches from './RecentSearches';
import Results from './Results';
import Suggestions from './Suggestions';

const CardFinderScreen = ({navigation, route}: RouteProps<'CardFinder'>) => {
  const pickFor = route.params?.pickFor;
  const retrySearch = useRetrySearch();
  const [{typed, submitted}, setInput] = useState({
    typed: '',
    submitted: false,
  });
  const query = straighten(typed);

  const search = (text: string) => {
    Keyboard.dismiss();
    setInput({typed: text, submitted: true});
    retrySearch(straighten(text));
  };
  const open = useCallback(
    (ref: CardRef) => {
      Keyboard.dismiss();
      navigation.navigate('Card', {ref, pickFor});
    },
    [navigation, pickFor],
  );

  const body = () => {
    if (!query) {
      return <RecentSearches onSearch={search} />;
    }
    return submitted ? (
      <Results query={query} onOpen={open} />
    ) : (
      <Suggestions query={query} onSearch={() => search(typed)} onOpen={open} />
    );
  };

  return (
    <Screen>
      <SearchField
        testID="search-input"
        label="Card name"
        autoFocus
        value={typed}
        onChangeText={text => setInput({typed: text, submitted: false})}
        onSubmitEditing={() => search(typed)}
      />
      <WaitingNotice />
      {body()}
    </Screen>
  );
};

export default CardFinderScreen;
