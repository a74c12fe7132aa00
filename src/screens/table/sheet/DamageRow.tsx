import {StyleSheet, View} from 'react-native';
import Label from '../../../components/Label';
import Pips from '../../../components/players/Pips';
import {useScale} from '../../../components/scale';
import Tappable from '../../../components/Tappable';
import {keywordsOf} from '../../../game/commanders';
import {cellOf} from '../../../game/gauges';
import type {Player} from '../../../game/types';
import {useSession} from '../../../state/hooks';
import {colors, common, radius, space, type} from '../../../theme';
import type {Attacker} from '../../../wording/attackers';
import {hitOptionNames} from '../../../wording/terms';
import {distanceToLethal} from '../../amount/padWording';
import {hitRequest} from '../../amount/requests';
import {useOverlays} from '../overlays';
import GaugeStepper from './GaugeStepper';

interface DamageRowProps {
  player: Player;
  attacker: Attacker;
}

const ORDINALS = ['', '1st', '2nd'];

const DamageRow = ({
  player,
  attacker: {commander, owner, name, labels, pips},
}: DamageRowProps) => {
  const {editSheet} = useOverlays();
  const cell = cellOf(player.id, commander);
  const standing = useSession(session => {
    const hit = {...cell, ...keywordsOf(session.tallies, cell)};
    return [
      distanceToLethal(session, hit),
      ...hitOptionNames(hit, session.game.players),
    ].join(' · ');
  });
  const id = `damage-${owner.seat}-${commander.commanderIndex}`;
  return (
    <View style={styles.row}>
      <View
        style={[common.centre, styles.colour, {backgroundColor: owner.color}]}>
        <Pips count={pips} />
      </View>
      <View style={common.fill}>
        <View style={styles.name}>
          <Label numberOfLines={1} style={[type.compact, common.shrink]}>
            {labels[0]}
          </Label>
          {pips > 0 && <Label style={type.fine}>{ORDINALS[pips]}</Label>}
        </View>
        <Label style={type.fine}>{standing}</Label>
      </View>
      <Tappable
        testID={`${id}-enter`}
        aria-label={`Enter a hit from ${name}. ${standing}`}
        onPress={() =>
          editSheet(player.seat, {request: hitRequest(cell), from: 'tabs'})
        }
        style={[common.centre, styles.hit, {width: 52 * useScale()}]}>
        <Label
          maxFontSizeMultiplier={1.4}
          style={[type.compact, styles.hitText]}>
          Hit
        </Label>
      </Tappable>
      <GaugeStepper testID={id} gauge={cell} label={`Damage from ${name}`} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  colour: {
    width: 14,
    alignSelf: 'stretch',
    marginVertical: 2,
    marginLeft: 2,
    borderRadius: space.xs,
  },
  name: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  hit: {borderRadius: radius.control, backgroundColor: colors.accentWash},
  hitText: {color: colors.accentText, fontSize: 17},
});

export default DamageRow;
