import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Section from '../../components/frames/Section';
import {cleanName} from '../../game/names';
import type {Entrant} from '../../services/group/draft';
import {space} from '../../theme';
import {isolate} from '../../wording/names';
import SeatRow from './SeatRow';

interface SeatListProps {
  players: readonly Entrant[];
  onRename: (seat: number, name: string) => void;
  onSwap: (seat: number, other: number) => void;
}

/** Two seats are swapped with Swap on one and Here on the other. */
const SeatList = ({players, onRename, onSwap}: SeatListProps) => {
  const [moving, setMoving] = useState<number>();
  const nameAt = (seat: number) => isolate(cleanName(players[seat].name, seat));

  const actionAt = (seat: number) => {
    if (moving === undefined) {
      return {
        label: 'Swap',
        'aria-label': `Swap ${nameAt(seat)}’s seat`,
        onPress: () => {
          Keyboard.dismiss();
          setMoving(seat);
        },
      };
    }
    if (moving === seat) {
      return {label: 'Cancel', onPress: () => setMoving(undefined)};
    }
    return {
      label: 'Here',
      'aria-label': `Here: swap ${nameAt(moving)} with ${nameAt(seat)}`,
      tone: 'primary' as const,
      onPress: () => {
        onSwap(moving, seat);
        setMoving(undefined);
      },
    };
  };

  return (
    <Section label="Seats">
      {players.map((player, seat) => {
        const action = actionAt(seat);
        return (
          <SeatRow
            key={player.from}
            seat={seat}
            profile={player}
            onRename={name => onRename(seat, name)}>
            {players.length > 1 && (
              <Button
                key={action.label}
                testID={`setup-swap-${seat}`}
                {...action}
                style={styles.action}
              />
            )}
          </SeatRow>
        );
      })}
    </Section>
  );
};

const styles = StyleSheet.create({
  action: {minWidth: 72, paddingHorizontal: space.xs},
});

export default SeatList;
