import {StyleSheet, Text, View} from 'react-native';
import {colors, common, fonts, manaColors, radius, type} from '../../theme';

interface CostDiscsProps {
  /** Such as "{2}{W/U} // {10}". */
  cost: string;
}

const CostDiscs = ({cost}: CostDiscsProps) => {
  const symbols = (cost.match(/\{[^}]+\}|\/\//g) ?? []).map(symbol =>
    symbol.replace(/[{}]/g, ''),
  );
  return (
    <View
      accessible
      aria-label={`Cost ${symbols.join(' ')}`}
      style={styles.cost}>
      {symbols.map((symbol, index) => {
        if (symbol === '//') {
          return (
            <Text key={index} style={type.caption}>
              {symbol}
            </Text>
          );
        }
        const [only = manaColors.generic, second] = [...symbol].flatMap(
          letter => manaColors[letter] ?? [],
        );
        return (
          <View
            key={index}
            style={[
              common.centre,
              styles.disc,
              {backgroundColor: second ? manaColors.hybrid : only},
            ]}>
            <Text maxFontSizeMultiplier={1.5} style={styles.symbol}>
              {symbol}
            </Text>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  cost: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: 3,
  },
  disc: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 4,
    borderRadius: radius.round,
  },
  symbol: {color: colors.onBright, fontFamily: fonts.display, fontSize: 14},
});

export default CostDiscs;
