import Button from '../../components/Button';
import Dialog from '../../components/frames/Dialog';
import Grid from '../../components/frames/Grid';
import PlayerButton from '../../components/players/PlayerButton';
import Section from '../../components/frames/Section';
import {forPlayer} from '../../game/corrections';
import type {Correctable} from '../../game/corrections';
import {commanderKey} from '../../game/gauges';
import type {Change} from '../../game/moves';
import {usePlayers, useStores} from '../../state/hooks';
import {common} from '../../theme';
import {summarise} from '../../wording/describeEntry';
import type {AmountRequest} from '../amount/requests';
import {useAttackers} from '../amount/useAttackers';

interface CorrectionDialogProps {
  entry: Correctable;
  onAsk: (request: AmountRequest) => void;
  onClose: () => void;
}

const CorrectionDialog = ({entry, onAsk, onClose}: CorrectionDialogProps) => {
  const {games, tick} = useStores();
  const players = usePlayers();
  const attackers = useAttackers().flat();
  const {move, event, inEffect} = entry;
  const message = summarise(move, players);

  const correct = (change?: Change) => {
    onClose();
    if (games.dispatch({type: 'correction', eventId: event.id, change})) {
      tick();
    }
  };

  if (!inEffect) {
    return (
      <Dialog title="This was removed" message={message} onCancel={onClose}>
        <Button
          testID="event-restore"
          tone="primary"
          label="Restore it"
          onPress={() => correct(move)}
        />
      </Dialog>
    );
  }
  return (
    <Dialog title="Correct this" message={message} onCancel={onClose}>
      <Grid columns={2} stretch>
        {'amount' in move && (
          <Button
            testID="event-amount"
            label={'mode' in move ? 'Amount' : 'Amount or options'}
            onPress={() => onAsk({draft: move, eventId: event.id})}
            style={common.grow}
          />
        )}
        <Button
          testID="event-remove"
          tone="danger"
          label="Remove"
          onPress={() => correct()}
          style={common.grow}
        />
      </Grid>
      {move.type === 'commander' && (
        <Section label="Attacker">
          <Grid columns={attackers.length > 4 ? 3 : 2}>
            {attackers.map(({commander, owner, name, labels, pips}) => (
              <PlayerButton
                key={commanderKey(commander)}
                testID={`event-source-${owner.seat}-${commander.commanderIndex}`}
                label={labels[labels.length - 2]}
                aria-label={name}
                color={owner.color}
                pips={pips}
                selected={commanderKey(commander) === commanderKey(move)}
                onPress={() => correct({...move, ...commander})}
              />
            ))}
          </Grid>
        </Section>
      )}
      {players.length > 1 && (
        <Section label={move.type === 'commander' ? 'Who was hit' : 'Player'}>
          <Grid columns={players.length > 4 ? 3 : 2}>
            {players.map(({id, seat, name, color}) => (
              <PlayerButton
                key={id}
                testID={`event-player-${seat}`}
                label={name}
                color={color}
                selected={id === move.playerId}
                onPress={() => correct(forPlayer(entry, id))}
              />
            ))}
          </Grid>
        </Section>
      )}
    </Dialog>
  );
};

export default CorrectionDialog;
