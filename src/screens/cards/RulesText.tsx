import {StyleSheet, Text, View} from 'react-native';
import {spansOf} from '../../services/spans';
import {type} from '../../theme';
import SymbolDisc from './SymbolDisc';

interface RulesTextProps {
  /** Such as "{T}: Add {C}{C}." */
  text: string;
}

const SYMBOL = /\{([^}]+)\}/g;

/**
 * With symbols it wraps word by word, since each platform
 * puts a view that lies inside text at a different height.
 */
const Paragraph = ({text}: RulesTextProps) => {
  if (!text.match(SYMBOL)) {
    return (
      <Text selectable style={type.prose}>
        {text}
      </Text>
    );
  }
  return (
    <View
      accessible
      aria-label={text.replace(SYMBOL, ' $1')}
      style={styles.flow}>
      {text.match(/\S+ ?/g)?.map((word, place) => (
        <View key={place} style={[styles.flow, styles.word]}>
          {spansOf(word, SYMBOL).map((span, index) =>
            span.matched ? (
              <SymbolDisc key={index} symbol={span.text} />
            ) : (
              <Text key={index} style={type.prose}>
                {span.text}
              </Text>
            ),
          )}
        </View>
      ))}
    </View>
  );
};

const RulesText = ({text}: RulesTextProps) =>
  text.split('\n').map((line, index) => <Paragraph key={index} text={line} />);

const styles = StyleSheet.create({
  flow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  word: {maxWidth: '100%', gap: 2},
});

export default RulesText;
