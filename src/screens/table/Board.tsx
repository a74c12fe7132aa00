import {memo, useMemo} from 'react';
import {survivorIds} from '../../game/elimination';
import type {Seating} from '../../seating/places';
import {usePlayers, useSession} from '../../state/hooks';
import {useAttackers} from '../amount/useAttackers';
import Panel from './panel/Panel';
import CentreStrip from './strip/CentreStrip';

interface BoardProps {
  seating: Seating;
}

const Board = ({seating}: BoardProps) => {
  const players = usePlayers();
  const attackers = useAttackers();
  const playing = useSession(({tallies}) => survivorIds(tallies).join());
  const rivals = useMemo(
    () => ({attackers, playingIds: playing.split(',')}),
    [attackers, playing],
  );
  return (
    <>
      {players.map(player => (
        <Panel
          key={player.id}
          player={player}
          place={seating.seats[player.seat]}
          rivals={rivals}
        />
      ))}
      <CentreStrip whole={seating.strip} />
    </>
  );
};

export default memo(Board);
