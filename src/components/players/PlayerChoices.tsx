import type {Player} from '../../game/types';
import Choice from '../Choice';

interface PlayerChoicesProps {
  players: readonly Player[];
  /** The label of the option that picks no player. */
  nobody: string;
  selectedId?: string;
  onSelect: (playerId?: string) => void;
  /** Each option's id is this, a hyphen and its seat or "none". */
  testID: string;
}

const PlayerChoices = ({
  players,
  nobody,
  selectedId,
  onSelect,
  testID,
}: PlayerChoicesProps) =>
  [undefined, ...players].map(player => (
    <Choice
      key={player?.id ?? nobody}
      testID={`${testID}-${player?.seat ?? 'none'}`}
      label={player?.name ?? nobody}
      selected={player?.id === selectedId}
      onPress={() => onSelect(player?.id)}
    />
  ));

export default PlayerChoices;
