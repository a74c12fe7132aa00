import {Children} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface GridProps {
  columns: number;
  /** Lets a short last row fill the width. */
  stretch?: boolean;
  children: ReactNode;
}

const HALF_GAP = 2;

const Grid = ({columns, stretch, children}: GridProps) => {
  // Rounded down, so that rounding can never push a cell to the next row.
  const width = `${Math.floor(9999 / columns) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.cell, {width}, stretch && styles.stretched]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP},
  cell: {padding: HALF_GAP},
  stretched: {flexGrow: 1},
});

export default Grid;
