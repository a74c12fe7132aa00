import {StyleSheet, Text, View} from 'react-native';
import {type} from '../../theme';
import SymbolDisc from './SymbolDisc';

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
      {symbols.map((symbol, index) =>
        symbol === '//' ? (
          <Text key={index} style={type.caption}>
            {symbol}
          </Text>
        ) : (
          <SymbolDisc key={index} symbol={symbol} />
        ),
      )}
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
});

export default CostDiscs;
