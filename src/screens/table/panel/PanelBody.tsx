import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {usePicture} from '../../../components/usePicture';
import {commanderKey, lifeOf} from '../../../game/gauges';
import type {Player} from '../../../game/types';
import {seenSize} from '../../../seating/places';
import type {Place} from '../../../seating/places';
import {useSession} from '../../../state/hooks';
import {colors, radius} from '../../../theme';
import HoldArea from '../../../touch/HoldArea';
import type {Attacker} from '../../../wording/attackers';
import {useGaugeSteps} from '../useGaugeSteps';
import Artwork from './Artwork';
import {planControls} from './controlPlan';
import LoseButton from './LoseButton';
import OutVeil from './OutVeil';
import PanelEdge from './PanelEdge';
import PanelFace from './PanelFace';
import SheetButton from './SheetButton';
import Tiles from './Tiles';
import {useAsk} from './useAsk';

export interface PanelProps {
  player: Player;
  place: Place;
  rivals: {attackers: Attacker[][]; playingIds: string[]};
}

const PanelBody = ({
  player,
  place,
  rivals: {attackers, playingIds},
}: PanelProps) => {
  const {id, seat, name, color, artUrl} = player;
  const art = usePicture(artUrl);
  const size = seenSize(place);
  const ask = useAsk(seat, size);
  const target = useGaugeSteps(lifeOf(id));
  const opponents = attackers.filter((_, owner) => owner !== seat);
  const ownKeys =
    attackers[seat]?.map(({commander}) => commanderKey(commander)) ?? [];
  const own = useSession(({tallies}) =>
    ownKeys.some(key => tallies[id].commanderDamage[key]),
  )
    ? [attackers[seat]]
    : [];
  const plan = planControls(size, opponents.length, own.length > 0);
  const half = {
    kind: 'half',
    target,
    width: size.width,
    height: size.height / 2,
  } as const;
  // Over artwork, the buttons show the player's colour.
  const tint = art && {backgroundColor: color};
  const tiles = {player, playingIds, onAsk: ask};
  return (
    <>
      {art && <Artwork {...art} color={color} />}
      {!playingIds.includes(id) && <OutVeil />}
      <HoldArea
        {...half}
        testID={`plus-${seat}`}
        aria-label={`${name}: gain 1 life`}
        direction={1}
        style={styles.upper}
      />
      <HoldArea
        {...half}
        testID={`minus-${seat}`}
        aria-label={`${name}: lose 1 life`}
        direction={-1}
        style={styles.lower}
      />
      <PanelFace player={player} size={size} controls={plan} onArt={!!art} />
      {plan.tiles && <Tiles {...tiles} {...plan.tiles} owners={opponents} />}
      {plan.own && (
        <Tiles {...tiles} area={plan.own} cells={[plan.own]} owners={own} />
      )}
      <SheetButton
        player={player}
        box={plan.sheet}
        tint={tint}
        untiled={[...(plan.tiles ? [] : opponents), ...(plan.own ? [] : own)]}
      />
      {plan.lose && (
        <LoseButton player={player} box={plan.lose} tint={tint} onAsk={ask} />
      )}
      <PanelEdge player={player} />
    </>
  );
};

const styles = StyleSheet.create({
  upper: {
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  lower: {
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
    backgroundColor: colors.shade,
  },
});

export default memo(PanelBody);
