import {View} from 'react-native';
import List from '../../components/frames/List';
import Loading from '../../components/status/Loading';
import Notice from '../../components/status/Notice';
import {CardError} from '../../services/cards/cardError';
import {useResults} from '../../state/cards';
import type {CardRef} from '../../state/cards';
import {common} from '../../theme';
import FailedSearch from './FailedSearch';
import LookUpFailure from './LookUpFailure';
import ResultRow from './ResultRow';

interface ResultsProps {
  query: string;
  onOpen: (ref: CardRef) => void;
}

const Results = ({query, onOpen}: ResultsProps) => {
  const {data, error, isFetching, hasNextPage, fetchNextPage, refetch} =
    useResults(query);
  if (!data?.cards.length) {
    return isFetching ? (
      <Loading />
    ) : (
      <FailedSearch
        error={error ?? new CardError('notFound')}
        onRetry={refetch}
        onOpen={onOpen}
      />
    );
  }
  return (
    <List
      data={data.cards}
      renderItem={({item}) => <ResultRow card={item} onOpen={onOpen} />}
      onEndReached={() =>
        hasNextPage && !isFetching && !error && fetchNextPage()
      }
      ListHeaderComponent={
        data.warnings.length > 0 ? (
          <View style={common.padded}>
            <Notice
              title="Part of the search was ignored"
              detail={data.warnings.join('\n')}
            />
          </View>
        ) : null
      }
      ListFooterComponent={
        isFetching ? (
          <Loading />
        ) : (
          error && <LookUpFailure error={error} onRetry={fetchNextPage} />
        )
      }
    />
  );
};

export default Results;
