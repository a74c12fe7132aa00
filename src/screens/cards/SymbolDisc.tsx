import {StyleSheet, Text, View} from 'react-native';
import {colors, common, fonts, manaColors, radius} from '../../theme';

interface SymbolDiscProps {
  /** Such as "2", "W/U" or "T". */
  symbol: string;
}

const SymbolDisc = ({symbol}: SymbolDiscProps) => {
  const [only = manaColors.generic, second] = [...symbol].flatMap(
    letter => manaColors[letter] ?? [],
  );
  return (
    <View
      testID="symbol"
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
};

const styles = StyleSheet.create({
  disc: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 4,
    borderRadius: radius.round,
  },
  symbol: {color: colors.onBright, fontFamily: fonts.display, fontSize: 14},
});

export default SymbolDisc;
