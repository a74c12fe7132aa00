import {View} from 'react-native';
import Loading from '../../components/status/Loading';
import Page from '../../components/frames/Page';
import {failureOf} from '../../services/cards/cardError';
import {useCardLibrary, useSuggestions} from '../../state/cards';
import type {CardRef} from '../../state/cards';
import FailedSearch from './FailedSearch';
import TextRow from './TextRow';

interface SuggestionsProps {
  query: string;
  onSearch: () => void;
  onOpen: (ref: CardRef) => void;
}

const Suggestions = ({query, onSearch, onOpen}: SuggestionsProps) => {
  const {recentSearches} = useCardLibrary();
  const {data, error, isLoading, refetch} = useSuggestions(query);

  // By name, since a search would read the colons, quotes and brackets in one as syntax.
  const open = (name: string) => {
    recentSearches.add([{query, at: Date.now()}]);
    onOpen({name});
  };

  if (error && failureOf(error) !== 'notFound') {
    return <FailedSearch error={error} onRetry={refetch} onOpen={onOpen} />;
  }
  return (
    <Page>
      <View>
        <TextRow
          testID="search-submit"
          icon="magnify"
          text={`Search for “${query}”`}
          onPress={onSearch}
        />
        {isLoading && <Loading />}
        {data?.map(name => (
          <TextRow
            key={name}
            testID="card-suggestion"
            icon="cards-outline"
            text={name}
            onPress={() => open(name)}
          />
        ))}
      </View>
    </Page>
  );
};

export default Suggestions;
