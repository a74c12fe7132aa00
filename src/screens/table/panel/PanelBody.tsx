import {memo} from 'react';
import {usePicture} from '../../../hooks/usePicture';
import type {Player} from '../../../game/types';
import {seenSize} from '../../../seating/places';
import type {Place} from '../../../seating/places';
import type {Attacker} from '../../../wording/attackers';
import {useIsHitBy} from '../../amount/useAttackers';
import Artwork from './Artwork';
import {planControls} from './controlPlan';
import Halves from './Halves';
import OutVeil from './OutVeil';
import PanelControls from './PanelControls';
import PanelEdge from './PanelEdge';
import PanelFace from './PanelFace';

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
  const {id, seat, color, artUrl} = player;
  const art = usePicture(artUrl);
  const size = seenSize(place);
  const opponents = attackers.filter((_, owner) => owner !== seat);
  const hasOwn = useIsHitBy(id, attackers[seat] ?? []);
  const plan = planControls(size, opponents.length, hasOwn);
  return (
    <>
      {art && <Artwork {...art} color={color} />}
      {!playingIds.includes(id) && <OutVeil />}
      <Halves player={player} size={size} />
      <PanelFace player={player} size={size} controls={plan} onArt={!!art} />
      <PanelControls
        player={player}
        size={size}
        plan={plan}
        opponents={opponents}
        own={hasOwn ? [attackers[seat]] : []}
        playingIds={playingIds}
        // Over artwork, the buttons show the player's colour.
        tint={art && {backgroundColor: color}}
      />
      <PanelEdge player={player} />
    </>
  );
};

export default memo(PanelBody);
