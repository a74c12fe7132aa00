import {memo} from 'react';
import type {Seating} from '../../seating/places';
import {usePlayers} from '../../state/hooks';
import Panel from './panel/Panel';
import CentreStrip from './strip/CentreStrip';

interface BoardProps {
  seating: Seating;
  onOpenSheet: (seat: number) => void;
  onOpenMenu: () => void;
}

const Board = ({seating, onOpenSheet, onOpenMenu}: BoardProps) => (
  <>
    {usePlayers().map(player => (
      <Panel
        key={player.id}
        player={player}
        place={seating.seats[player.seat]}
        onOpenSheet={onOpenSheet}
      />
    ))}
    <CentreStrip place={seating.strip} onOpenMenu={onOpenMenu} />
  </>
);

export default memo(Board);
