import {memo} from 'react';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import type {RuleHit} from '../../services/rulebook/search';
import HitRow from './HitRow';

interface HitsProps {
  query: string;
  search: (query: string) => RuleHit[];
  onOpen: (hit: RuleHit) => void;
}

const Hits = ({query, search, onOpen}: HitsProps) => (
  <List
    key={query}
    data={search(query)}
    renderItem={({item}) => (
      <HitRow hit={item} query={query} onPress={() => onOpen(item)} />
    )}
    ListEmptyComponent={
      <EmptyState
        icon="book-search-outline"
        title="No rules found"
        detail="Try fewer words, or a rule’s number."
      />
    }
  />
);

export default memo(Hits);
