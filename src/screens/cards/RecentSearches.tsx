import {View} from 'react-native';
import EmptyState from '../../components/status/EmptyState';
import Section from '../../components/frames/Section';
import Page from '../../components/frames/Page';
import {useCardLibrary, useRecent} from '../../state/cards';
import TextRow from './TextRow';

interface RecentSearchesProps {
  onSearch: (query: string) => void;
}

const RecentSearches = ({onSearch}: RecentSearchesProps) => {
  const searches = useRecent(useCardLibrary().recentSearches);
  if (!searches) {
    return null;
  }
  return (
    <Page>
      {searches.length === 0 ? (
        <View>
          <EmptyState
            icon="cards-outline"
            title="Find any card"
            detail="Type part of its name."
          />
        </View>
      ) : (
        <Section label="Recent searches">
          <View>
            {searches.map(({query}) => (
              <TextRow
                key={query}
                testID="recent-search"
                icon="history"
                text={query}
                onPress={() => onSearch(query)}
              />
            ))}
          </View>
        </Section>
      )}
    </Page>
  );
};

export default RecentSearches;
