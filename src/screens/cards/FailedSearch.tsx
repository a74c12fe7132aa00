import {StyleSheet} from 'react-native';
import Section from '../../components/frames/Section';
import List from '../../components/frames/List';
import {failureOf} from '../../services/cards/cardError';
import {useRecentCards} from '../../state/cards';
import type {CardRef} from '../../state/cards';
import {space} from '../../theme';
import LookUpFailure from './LookUpFailure';
import type {LookUpFailureProps} from './LookUpFailure';
import ResultRow from './ResultRow';

interface FailedSearchProps extends LookUpFailureProps {
  onOpen: (ref: CardRef) => void;
}

/** Without a connection, it also offers the cards seen lately. */
const FailedSearch = ({onOpen, ...failure}: FailedSearchProps) => {
  const recent = useRecentCards();
  const cards = failureOf(failure.error) === 'unavailable' ? recent : [];
  return (
    <List
      data={cards}
      renderItem={({item}) => <ResultRow card={item} onOpen={onOpen} />}
      ListHeaderComponent={
        <>
          <LookUpFailure {...failure} />
          {cards.length > 0 && (
            <Section label="Recent cards" style={styles.label} />
          )}
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  label: {paddingHorizontal: space.lg},
});

export default FailedSearch;
