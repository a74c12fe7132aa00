import {StyleSheet, Text, View} from 'react-native';
import {common, type} from '../../theme';
import type {CardFace} from '../../types/card';
import CostDiscs from './CostDiscs';
import RulesText from './RulesText';

interface FaceTextProps {
  face: CardFace;
}

const FaceText = ({face}: FaceTextProps) => {
  const stats = [
    ['Power/toughness', face.power && `${face.power}/${face.toughness}`],
    ['Loyalty', face.loyalty],
    ['Defence', face.defense],
  ].filter(([, value]) => value);
  return (
    <View style={common.stack}>
      <View style={[common.wrap, styles.heading]}>
        <Text role="heading" style={[type.title, common.shrink]}>
          {face.name}
        </Text>
        {!!face.manaCost && <CostDiscs cost={face.manaCost} />}
      </View>
      {!!face.typeLine && (
        <Text style={[type.body, type.italic]}>{face.typeLine}</Text>
      )}
      {!!face.oracleText && (
        <View style={[common.card, common.padded]}>
          <RulesText text={face.oracleText} />
        </View>
      )}
      {stats.map(([label, value]) => (
        <Text key={label} style={type.caption}>
          {label} <Text style={type.title}>{value}</Text>
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {alignItems: 'center', justifyContent: 'space-between'},
});

export default FaceText;
