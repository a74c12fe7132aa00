import {StyleSheet} from 'react-native';
import SwitchRow from '../../components/SwitchRow';
import {nextUnnamedCommander} from '../../game/players';
import type {Profile} from '../../game/types';
import {useSession} from '../../state/hooks';
import {space} from '../../theme';

interface CommanderOfferProps {
  player: Profile;
  name: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const PARTNERS = ['first commander', 'second commander'];

/** Offers a card's name as that of the player's commander. */
const CommanderOffer = ({player, name, ...choice}: CommanderOfferProps) => {
  const format = useSession(({game}) => game.format);
  if (format !== 'commander' || player.commanders?.includes(name)) {
    return null;
  }
  const index = nextUnnamedCommander(player);
  const replaced = player.commanders?.[index];
  return (
    <SwitchRow
      {...choice}
      testID="name-commander"
      title={`It’s my ${player.partner ? PARTNERS[index] : 'commander'}`}
      subtitle={replaced && `In place of ${replaced}`}
      style={styles.offer}
    />
  );
};

const styles = StyleSheet.create({
  offer: {paddingHorizontal: 0, paddingTop: 0, paddingBottom: space.md},
});

export default CommanderOffer;
