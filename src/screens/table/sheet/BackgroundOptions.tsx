import {StyleSheet, Text, View} from 'react-native';
import Button from '../../../components/Button';
import Grid from '../../../components/Grid';
import Section from '../../../components/Section';
import Icon from '../../../components/Icon';
import Tappable from '../../../components/Tappable';
import {artCredit} from '../../../wording/terms';
import {PLAYER_COLORS} from '../../../playerColors';
import type {Profile} from '../../../game/types';
import {TOUCH, colors, common, radius, type} from '../../../theme';

interface BackgroundOptionsProps {
  profile: Profile;
  onEdit: (changes: Partial<Profile>) => void;
  onChooseArtwork: () => void;
}

const NO_ARTWORK = {artCardId: undefined, artUrl: undefined, artist: undefined};

const BackgroundOptions = ({
  profile,
  onEdit,
  onChooseArtwork,
}: BackgroundOptionsProps) => (
  <Section label="Background">
    <Grid columns={6}>
      {PLAYER_COLORS.map(({name, hex}, index) => (
        <Tappable
          key={hex}
          testID={`colour-${index}`}
          role="radio"
          aria-label={name}
          aria-checked={hex === profile.color}
          onPress={() => onEdit({color: hex})}
          style={[common.centre, styles.swatch, {backgroundColor: hex}]}>
          {hex === profile.color && (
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
        onPress={onChooseArtwork}
        style={[common.fill, styles.button]}
      />
      {!!profile.artUrl && (
        <Button
          testID="remove-artwork"
          label="Remove"
          aria-label="Remove artwork"
          onPress={() => onEdit(NO_ARTWORK)}
          style={styles.button}
        />
      )}
    </View>
    {!!profile.artUrl && <Text style={type.caption}>{artCredit(profile)}</Text>}
  </Section>
);

const styles = StyleSheet.create({
  swatch: {borderRadius: radius.control},
  button: {minHeight: TOUCH},
});

export default BackgroundOptions;
