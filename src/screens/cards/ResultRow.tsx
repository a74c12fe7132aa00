import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Tappable from '../../components/Tappable';
import {common, space, type} from '../../theme';
import type {Card} from '../../types/card';
import CardPicture from './CardPicture';
import CostDiscs from './CostDiscs';

interface ResultRowProps {
  card: Card;
  onOpen: (ref: {card: Card}) => void;
}

const ResultRow = ({card, onOpen}: ResultRowProps) => {
  const ofEachFace = (field: 'manaCost' | 'typeLine') =>
    card.faces.flatMap(face => face[field] ?? []).join(' // ');
  const [front] = card.faces;
  const cost = ofEachFace('manaCost');
  return (
    <Tappable
      testID="card-result"
      onPress={() => onOpen({card})}
      style={[common.row, common.ruled, styles.row]}>
      <CardPicture uri={front.imageSmall ?? front.imageNormal} width={58} />
      <View style={[common.fill, common.tight]}>
        <Text style={type.strong}>{card.name}</Text>
        {!!cost && <CostDiscs cost={cost} />}
        <Text style={[type.caption, type.italic]}>
          {ofEachFace('typeLine')}
        </Text>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm},
});

export default memo(ResultRow);
