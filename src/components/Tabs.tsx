import {StyleSheet, View} from 'react-native';
import {colors, common, space, type} from '../theme';
import Label from './Label';
import Tappable from './Tappable';

interface TabsProps<T extends string> {
  labels: Record<T, string>;
  selected: T;
  /** Takes only the width that it needs, to stand in a row with other things. */
  compact?: boolean;
  onSelect: (tab: T) => void;
  /** Each tab's id is this, a hyphen and its key. */
  testID: string;
}

const Tabs = <T extends string>({
  labels,
  selected,
  compact,
  onSelect,
  testID,
}: TabsProps<T>) => (
  <View role="tablist" style={styles.tabs}>
    {(Object.keys(labels) as T[]).map(tab => (
      <Tappable
        key={tab}
        role="tab"
        aria-selected={tab === selected}
        testID={`${testID}-${tab}`}
        onPress={() => onSelect(tab)}
        style={[
          common.centre,
          styles.tab,
          compact ? styles.compact : common.grow,
          tab === selected && styles.selected,
        ]}>
        <Label
          maxFontSizeMultiplier={compact ? 1.2 : undefined}
          style={[
            compact ? type.compact : type.strong,
            tab !== selected && styles.idle,
          ]}>
          {labels[tab]}
        </Label>
      </Tappable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row'},
  tab: {
    paddingHorizontal: space.lg,
    borderBottomWidth: 2,
    borderColor: colors.border,
  },
  compact: {paddingHorizontal: space.sm},
  selected: {borderColor: colors.accent},
  idle: {color: colors.textMuted},
});

export default Tabs;
