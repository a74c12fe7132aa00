import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../theme';
import ScrollArea from '../../../touch/ScrollArea';

interface SheetBodyProps {
  wide: boolean;
  children: ReactNode;
  /** Beside the rest where the sheet is wide, and otherwise under it. */
  aside?: ReactNode;
}

const SheetBody = ({wide, children, aside}: SheetBodyProps) => (
  <ScrollArea
    testID="sheet-body"
    alwaysBounceVertical={false}
    persistentScrollbar
    contentContainerStyle={[styles.body, wide && styles.columns]}>
    <View style={[styles.part, wide && styles.main]}>{children}</View>
    {aside && <View style={[styles.part, wide && styles.aside]}>{aside}</View>}
  </ScrollArea>
);

const styles = StyleSheet.create({
  body: {padding: space.sm, gap: space.md},
  columns: {flexDirection: 'row'},
  part: {gap: space.sm},
  main: {flex: 1},
  aside: {width: '42%', minWidth: 246},
});

export default SheetBody;
