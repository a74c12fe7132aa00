import type {Ref} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import type {FlatListProps} from 'react-native';

interface ListProps<T> extends FlatListProps<T> {
  ref?: Ref<FlatList<T>>;
}

/** A virtualised list that draws little more than what is on screen. */
const List = <T,>(props: ListProps<T>) => (
  <FlatList
    windowSize={5}
    automaticallyAdjustKeyboardInsets
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});

export default List;
