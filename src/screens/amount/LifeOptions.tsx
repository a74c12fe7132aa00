import {isLethal} from '../../game/forecast';
import {DRAIN_GAINS} from '../../game/moves';
import type {Hit, Move} from '../../game/moves';
import {usePlayers, useSession} from '../../state/hooks';
import {GAIN_NAMES} from '../../wording/terms';
import OptionChip from './OptionChip';
import OptionRow from './OptionRow';
import type {AmountRequest, Draft} from './requests';

interface LifeOptionsProps {
  draft: Exclude<Draft, Hit>;
  request: AmountRequest;
  onChange: (request: AmountRequest) => void;
  onAnswer: (move: Move) => void;
}

const DIRECTIONS = [
  {label: 'Lose', mode: 'add', sign: -1},
  {label: 'Gain', mode: 'add', sign: 1},
  {label: 'Set', mode: 'set', sign: 1},
] as const;

/** Losing and gaining have no options, except to be corrected into each other. */
export const hasOptions = ({draft, eventId}: AmountRequest): boolean =>
  !!eventId || !('mode' in draft) || draft.mode === 'set';

const LifeOptions = ({
  draft,
  request,
  onChange,
  onAnswer,
}: LifeOptionsProps) => {
  const {playerId} = draft;
  const isAlone = usePlayers().length < 2;
  const halvingKills = useSession(session =>
    isLethal(session, {type: 'halve', playerId}),
  );
  const edit = (edited: Draft) => onChange({...request, draft: edited});

  if (draft.type === 'eachOpponent') {
    const opponents = draft.victimIds.filter(id => id !== playerId);
    const included = opponents.length < draft.victimIds.length;
    return (
      <OptionRow>
        <OptionChip
          testID="each-include-me"
          label="Include me"
          on={included}
          onPress={() =>
            edit({
              ...draft,
              victimIds: included ? opponents : [playerId, ...opponents].sort(),
            })
          }
        />
      </OptionRow>
    );
  }
  if (draft.type === 'drain') {
    return (
      <OptionRow>
        {DRAIN_GAINS.map(gain => (
          <OptionChip
            key={gain}
            testID={`drain-${gain}`}
            role="radio"
            label={`Gain ${GAIN_NAMES[gain]}`}
            on={gain === draft.gain}
            onPress={() => edit({...draft, gain})}
          />
        ))}
      </OptionRow>
    );
  }
  if (request.eventId) {
    return (
      <OptionRow>
        {DIRECTIONS.map(({label, mode, sign}) => (
          <OptionChip
            key={label}
            testID={`event-${label.toLowerCase()}`}
            role="radio"
            label={label}
            on={mode === draft.mode && sign < 0 === draft.amount < 0}
            onPress={() =>
              edit({...draft, mode, amount: sign * Math.abs(draft.amount || 1)})
            }
          />
        ))}
      </OptionRow>
    );
  }
  return (
    <OptionRow>
      <OptionChip
        testID="set-double"
        label="Double"
        onPress={() => onAnswer({type: 'double', playerId})}
      />
      <OptionChip
        testID="set-halve"
        label="Halve"
        aria-label={halvingKills ? 'Halve, lethal' : 'Halve'}
        icon={halvingKills ? 'skull' : undefined}
        onPress={() => onAnswer({type: 'halve', playerId})}
      />
      <OptionChip
        testID="set-swap"
        label="Swap with…"
        disabled={isAlone}
        onPress={() => onChange({...request, step: 'player'})}
      />
    </OptionRow>
  );
};

export default LifeOptions;
