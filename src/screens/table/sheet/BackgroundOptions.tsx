import {useNavigation} from '@react-navigation/native';
import {StyleSheet, Text, View} from 'react-native';
import Button from '../../../components/Button';
import Grid from '../../../components/frames/Grid';
import Section from '../../../components/frames/Section';
import Icon from '../../../components/Icon';
import Tappable from '../../../components/Tappable';
import {artCredit} from '../../../wording/terms';
import {PLAYER_COLORS} from '../../../playerColors';
import type {Player, Profile} from '../../../game/types';
import type {RouteProps} from '../../../navigation/routes';
import {colors, common, radius, type} from '../../../theme';
import {useOverlays} from '../overlays';

interface BackgroundOptionsProps {
  player: Player;
  onEdit: (changes: Partial<Profile>) => void;
}

const NO_ARTWORK = {
  artCardId: undefined,
  artName: undefined,
  artUrl: undefined,
  artist: undefined,
};

const BackgroundOptions = ({player, onEdit}: BackgroundOptionsProps) => {
  const navigation = useNavigation<RouteProps<'Table'>['navigation']>();
  const {closeSheet} = useOverlays();
  const chooseArtwork = () => {
    closeSheet(player.seat);
    navigation.navigate('CardFinder', {pickFor: player.id});
  };
  return (
    <Section label="Background">
      <Grid columns={6}>
        {PLAYER_COLORS.map(({name, hex}, index) => (
          <Tappable
            key={hex}
            testID={`colour-${index}`}
            role="radio"
            aria-label={name}
            aria-checked={hex === player.color}
            onPress={() => onEdit({color: hex})}
            style={[common.centre, styles.swatch, {backgroundColor: hex}]}>
            {hex === player.color && (
              <Icon name="check-bold" color={colors.onPlayer} />
            )}
          </Tappable>
        ))}
      </Grid>
      <View style={[common.row, common.tight]}>
        <Button
          testID="choose-artwork"
          icon="image-search"
          label="Choose artwork"
          onPress={chooseArtwork}
          style={common.fill}
        />
        {!!player.artUrl && (
          <Button
            testID="remove-artwork"
            label="Remove"
            aria-label="Remove artwork"
            onPress={() => onEdit(NO_ARTWORK)}
          />
        )}
      </View>
      {!!player.artUrl && <Text style={type.caption}>{artCredit(player)}</Text>}
    </Section>
  );
};

const styles = StyleSheet.create({
  swatch: {borderRadius: radius.control},
});

export default BackgroundOptions;
