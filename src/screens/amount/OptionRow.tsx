import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';

interface OptionRowProps {
  children: ReactNode;
}

export const OPTION_GAP = space.xs;

const OptionRow = ({children}: OptionRowProps) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: OPTION_GAP,
    marginHorizontal: 2,
    marginBottom: OPTION_GAP,
  },
});

export default OptionRow;
