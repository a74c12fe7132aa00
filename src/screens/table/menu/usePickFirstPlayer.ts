import {useShallow} from 'zustand/react/shallow';
import {rollDice} from '../../../game/dice';
import {survivorIds} from '../../../game/elimination';
import {usePlayers, useSession, useStores} from '../../../state/hooks';
import {announce} from '../../../touch/screenReader';
import {useOverlays} from '../overlays';

/** Marks a random player who is still in, until someone's numbers change. */
export const usePickFirstPlayer = (): (() => void) => {
  const {device, games, tick} = useStores();
  const overlays = useOverlays();
  const everyone = usePlayers();
  const playing = useSession(useShallow(({tallies}) => survivorIds(tallies)));
  const players = everyone.filter(
    ({id}) => playing.length === 0 || playing.includes(id),
  );
  return () => {
    const [roll] = rollDice(players.length, 1, device.randomBytes);
    const {seat, name} = players[roll - 1];
    overlays.setState({menu: undefined, firstSeat: seat});
    tick();
    announce(`${name} goes first`);
    const stop = games.subscribe(({session}, was) => {
      if (session?.tallies !== was.session?.tallies) {
        stop();
        overlays.setState({firstSeat: undefined});
      }
    });
  };
};
