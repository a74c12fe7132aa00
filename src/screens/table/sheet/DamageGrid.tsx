import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Icon from '../../../components/Icon';
import Label from '../../../components/Label';
import Tappable from '../../../components/Tappable';
import {commanderKey} from '../../../game/gauges';
import type {Player} from '../../../game/types';
import {colors, common, space, type} from '../../../theme';
import Layer from '../../../touch/Layer';
import type {Attacker} from '../../../wording/attackers';
import {isolate} from '../../../wording/names';
import {useAttackers, useIsHitBy} from '../../amount/useAttackers';
import DamageRow from './DamageRow';

interface DamageGridProps {
  player: Player;
}

const DamageGrid = ({player}: DamageGridProps) => {
  const attackers = useAttackers();
  const own = attackers[player.seat];
  const ownHasHit = useIsHitBy(player.id, own);
  // Once shown it stays, so that stepping it down to 0 takes nothing from under the finger.
  const [opened, setOpened] = useState(false);
  if (ownHasHit && !opened) {
    setOpened(true);
  }

  const row = (attacker: Attacker) => (
    <DamageRow
      key={commanderKey(attacker.commander)}
      player={player}
      attacker={attacker}
    />
  );
  const ownLabel = (
    <Label style={[type.fine, styles.caption]}>Own commander</Label>
  );

  return (
    <Layer look={attackers.flat().length} style={styles.grid}>
      <Label
        role="heading"
        numberOfLines={1}
        style={[type.fine, styles.caption]}>
        Commander damage to {isolate(player.name)}
      </Label>
      {attackers
        .filter(others => others !== own)
        .flat()
        .map(row)}
      {opened ? (
        <>
          {ownLabel}
          {own.map(row)}
        </>
      ) : (
        <Tappable
          testID="own-commander"
          aria-expanded={false}
          onPress={() => setOpened(true)}
          style={common.row}>
          {ownLabel}
          <Icon name="chevron-right" size={18} color={colors.textMuted} />
        </Tappable>
      )}
    </Layer>
  );
};

const styles = StyleSheet.create({
  grid: {gap: 3},
  caption: {paddingLeft: space.xs},
});

export default DamageGrid;
