import {useState} from 'react';
import {Text, View} from 'react-native';
import Section from '../../../components/Section';
import Icon from '../../../components/Icon';
import Tappable from '../../../components/Tappable';
import {threatsTo} from '../../../game/commanders';
import type {Threat} from '../../../game/commanders';
import {commanderKey} from '../../../game/table';
import type {Player, Tally} from '../../../game/types';
import {usePlayers} from '../../../state/hooks';
import {colors, common, type} from '../../../theme';
import {hitRequest} from './amountRequests';
import type {AmountRequest} from './amountRequests';
import ThreatRow from './ThreatRow';
import {useAnswer} from './useAnswer';

interface DamageGridProps {
  player: Player;
  tally: Tally;
  onAsk: (request: AmountRequest) => void;
  onClose: () => void;
}

const DamageGrid = ({player, tally, onAsk, onClose}: DamageGridProps) => {
  const threats = threatsTo(usePlayers(), player, tally.commanderDamage);
  const own = threats.filter(({owner}) => owner.id === player.id);
  const [ownShown, setOwnShown] = useState(own.some(({amount}) => amount > 0));
  const answer = useAnswer(onClose);

  const row = (threat: Threat) => (
    <ThreatRow
      key={commanderKey(threat.cell)}
      threat={threat}
      request={hitRequest(threat, player, tally)}
      onAsk={onAsk}
      onAnswer={answer}
    />
  );
  const ownLabel = <Text style={type.caption}>Own commander</Text>;

  return (
    <Section label={`Commander damage to ${player.name}`}>
      <View style={common.tight}>
        {threats.filter(threat => !own.includes(threat)).map(row)}
        {ownShown ? (
          <>
            {ownLabel}
            {own.map(row)}
          </>
        ) : (
          <Tappable
            testID="own-commander"
            aria-expanded={false}
            onPress={() => setOwnShown(true)}
            style={common.row}>
            <Icon name="chevron-down" color={colors.textMuted} />
            {ownLabel}
          </Tappable>
        )}
      </View>
    </Section>
  );
};

export default DamageGrid;
