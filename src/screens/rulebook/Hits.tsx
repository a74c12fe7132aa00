import {memo} from 'react';
import EmptyState from '../../components/status/EmptyState';
import List from '../../components/frames/List';
import type {Place} from '../../services/rulebook/parts';
import {readQuery} from '../../services/rulebook/query';
import HitRow from './HitRow';

interface HitsProps {
  typed: string;
  search: (typed: string) => Place[];
}

const Hits = ({typed, search}: HitsProps) => {
  const query = readQuery(typed);
  return (
    <List
      key={typed}
      data={search(typed)}
      initialNumToRender={7}
      renderItem={({item}) =>
        query ? <HitRow hit={item} query={query} /> : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="book-search-outline"
          title="No rules found"
          detail="Try fewer words, or a rule’s number."
        />
      }
    />
  );
};

export default memo(Hits);
