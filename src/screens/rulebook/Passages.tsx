import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FlatList, LayoutChangeEvent} from 'react-native';
import Button from '../../components/Button';
import List from '../../components/frames/List';
import type {Passage} from '../../services/rulebook/parts';
import {space} from '../../theme';
import PassageText from './PassageText';

interface PassagesProps {
  passages: Passage[];
  /** The one to open at. */
  passageIndex?: number;
}

const EARLIER_BATCH = 12;
/** How much of the passage before shows, in points. */
const PEEK = 96;

/**
 * A list cannot jump to a row whose place it has not measured. So the list starts at the passage
 * that was asked for, and the ones before it stand in its header, a batch at a time.
 */
const Passages = ({passages, passageIndex}: PassagesProps) => {
  const anchor = passageIndex ?? 0;
  const [earlier, setEarlier] = useState(EARLIER_BATCH);
  const first = Math.max(0, anchor - earlier);
  const list = useRef<FlatList<Passage>>(null);
  const headerHeight = useRef(0);

  const keepPlace = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    const added = layout.height - headerHeight.current;
    if (added > 0) {
      headerHeight.current = layout.height;
      list.current?.scrollToOffset({
        offset: Math.max(0, added - PEEK),
        animated: false,
      });
    }
  };

  return (
    <List
      ref={list}
      data={passages.slice(anchor)}
      renderItem={({item, index}) => (
        <PassageText passage={item} found={anchor + index === passageIndex} />
      )}
      ListHeaderComponent={
        <View onLayout={keepPlace}>
          {first > 0 && (
            <Button
              icon="chevron-up"
              label="Show earlier"
              onPress={() => setEarlier(earlier + EARLIER_BATCH)}
              style={styles.earlier}
            />
          )}
          {passages.slice(first, anchor).map((passage, index) => (
            <PassageText key={first + index} passage={passage} />
          ))}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  earlier: {margin: space.lg},
});

export default Passages;
