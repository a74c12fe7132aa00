import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import NameField from '../../../components/NameField';
import Section from '../../../components/frames/Section';
import {commandersOf} from '../../../game/commanders';
import {MAX_COMMANDER_NAME_LENGTH, defaultName} from '../../../game/names';
import {nextUnnamedCommander, withCommanderName} from '../../../game/players';
import type {Player, Profile} from '../../../game/types';
import {useSession} from '../../../state/hooks';
import {common, space} from '../../../theme';
import {useOverlays} from '../overlays';

interface NameFieldsProps {
  player: Player;
  onEdit: (changes: Partial<Profile>) => void;
}

const PARTNERS = ['First commander', 'Second commander'];

/** The player's name, and their commanders'. */
const NameFields = ({player, onEdit}: NameFieldsProps) => {
  const {id, seat, partner, commanders, artName} = player;
  const {editSheet} = useOverlays();
  const isCommander = useSession(({game}) => game.format === 'commander');
  const [offersTaken, setOffersTaken] = useState(0);
  const typing = {
    onFocus: () => editSheet(seat, {typing: true}),
    onSubmitEditing: () => editSheet(seat, {typing: false}),
  };
  return (
    <>
      <Section label="Name">
        <NameField
          {...typing}
          testID="player-name"
          label={`Name of player ${seat + 1}`}
          placeholder={defaultName(seat)}
          initialName={player.name}
          onChangeName={name => onEdit({name})}
        />
      </Section>
      {isCommander && (
        <Section label={partner ? 'Commanders' : 'Commander'}>
          <View key={offersTaken} style={styles.row}>
            {commandersOf(id, partner).map(({commanderIndex: index}) => (
              <View key={index} style={common.fill}>
                <NameField
                  {...typing}
                  testID={`commander-name-${index}`}
                  label={`${partner ? PARTNERS[index] : 'Commander'}’s name`}
                  placeholder={
                    partner ? PARTNERS[index] : 'Its name, if you like'
                  }
                  most={MAX_COMMANDER_NAME_LENGTH}
                  initialName={commanders?.[index] ?? ''}
                  onChangeName={name =>
                    onEdit(withCommanderName(player, index, name))
                  }
                />
              </View>
            ))}
          </View>
          {!!artName && !commanders?.includes(artName) && (
            <Button
              testID="commander-from-art"
              label={`Name it ${artName}`}
              onPress={() => {
                onEdit(
                  withCommanderName(
                    player,
                    nextUnnamedCommander(player),
                    artName,
                  ),
                );
                setOffersTaken(offersTaken + 1);
              }}
            />
          )}
        </Section>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: space.xs},
});

export default NameFields;
