import {Fragment, useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import Button from '../../components/Button';
import Footer from '../../components/frames/Footer';
import Section from '../../components/frames/Section';
import List from '../../components/frames/List';
import Loading from '../../components/status/Loading';
import Row from '../../components/Row';
import Screen from '../../components/frames/Screen';
import {nextUnnamedCommander, withCommanderName} from '../../game/players';
import type {Player} from '../../game/types';
import type {RouteProps} from '../../navigation/routes';
import {useCard} from '../../state/cards';
import {useStores} from '../../state/hooks';
import {common, space, type} from '../../theme';
import type {CardFace} from '../../types/card';
import CardPicture from './CardPicture';
import CommanderOffer from './CommanderOffer';
import FaceText from './FaceText';
import Legalities from './Legalities';
import LookUpFailure from './LookUpFailure';
import Rulings from './Rulings';
import WaitingNotice from './WaitingNotice';

const CardScreen = ({navigation, route}: RouteProps<'Card'>) => {
  const {ref, pickFor} = route.params;
  const {games, cards} = useStores();
  const {data: card, error, refetch} = useCard(ref);
  const picker = useStore(games, ({session}) =>
    session?.game.players.find(({id}) => id === pickFor),
  );
  const [isCommander, setIsCommander] = useState(false);
  const pictureWidth = Math.min(
    340,
    Math.round(useSafeAreaFrame().width * 0.78),
  );
  if (!card) {
    return (
      <Screen>
        <WaitingNotice />
        {error ? (
          <LookUpFailure error={error} onRetry={refetch} />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }

  const pick = (player: Player, {name, imageArtCrop, artist}: CardFace) => {
    games.dispatch({
      type: 'profile',
      playerId: player.id,
      changes: {
        artCardId: card.id,
        artUrl: imageArtCrop,
        artist,
        artName: name,
        ...(isCommander &&
          withCommanderName(player, nextUnnamedCommander(player), name)),
      },
    });
    cards.artwork.setState({chosen: imageArtCrop});
    navigation.popTo('Table');
  };
  const [front] = card.faces;

  const details = (
    <View style={styles.details}>
      {card.faces.map((face, index) => (
        <Fragment key={index}>
          {!!face.imageNormal && (
            <CardPicture uri={face.imageNormal} width={pictureWidth} />
          )}
          <FaceText face={face} />
          {picker && face !== front && !!face.imageArtCrop && (
            <Button
              label="Use this side’s artwork"
              onPress={() => pick(picker, face)}
            />
          )}
        </Fragment>
      ))}
      <Section label="Rulings">
        <Rulings cardId={card.id} />
      </Section>
      <Section label="Related cards">
        {card.related.length === 0 && (
          <Text style={type.caption}>No other card is linked to this one.</Text>
        )}
      </Section>
    </View>
  );

  return (
    <Screen>
      <WaitingNotice />
      <List
        data={card.related}
        keyExtractor={(_, index) => String(index)}
        ListHeaderComponent={details}
        ListFooterComponent={<Legalities legalities={card.legalities} />}
        ListFooterComponentStyle={common.padded}
        renderItem={({item: {id, name, typeLine}}) => (
          <Row
            testID="related-card"
            title={name}
            subtitle={typeLine}
            onPress={() => navigation.push('Card', {ref: {id, name}, pickFor})}
            style={common.ruled}
          />
        )}
      />
      {picker && (
        <Footer>
          {!!front.imageArtCrop && (
            <CommanderOffer
              player={picker}
              name={front.name}
              value={isCommander}
              onChange={setIsCommander}
            />
          )}
          <Button
            testID="use-as-background"
            tone="primary"
            icon="image"
            label={
              front.imageArtCrop
                ? 'Use as background'
                : 'This card has no artwork'
            }
            disabled={!front.imageArtCrop}
            onPress={() => pick(picker, front)}
          />
        </Footer>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  details: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    gap: space.xl,
  },
});

export default CardScreen;
