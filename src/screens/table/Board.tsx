import {memo} from 'react';
import AfterFirstFrame from '../../components/AfterFirstFrame';
import type {Seating} from '../../components/seating';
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
    <AfterFirstFrame>
      <CentreStrip place={seating.strip} onOpenMenu={onOpenMenu} />
    </AfterFirstFrame>
  </>
);

export default memo(Board);
