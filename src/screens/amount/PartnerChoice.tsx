import {StyleSheet, View} from 'react-native';
import PlayerButton from '../../components/players/PlayerButton';
import {common, space} from '../../theme';
import type {Attacker} from '../../wording/attackers';
import type {AmountRequest} from './requests';

interface PartnerChoiceProps {
  request: AmountRequest;
  partners: Attacker[];
  onChange: (request: AmountRequest) => void;
  /** Each choice's id is this, a hyphen and its commander's index. */
  testID: string;
}

const ORDINALS = ['The first', 'The second'];

export const WHICH_PARTNER = 'With which commander?';

const PartnerChoice = ({
  request,
  partners,
  onChange,
  testID,
}: PartnerChoiceProps) => (
  <View style={styles.choices}>
    {partners.map(({commander, owner, labels}, index) => (
      <PlayerButton
        key={index}
        testID={`${testID}-${index}`}
        label={
          labels[0] === owner.name ? ORDINALS[index] : labels[labels.length - 2]
        }
        color={owner.color}
        pips={index + 1}
        onPress={() =>
          onChange({
            ...request,
            draft: {...request.draft, ...commander},
            step: undefined,
          })
        }
        style={common.fill}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  choices: {flex: 1, maxHeight: 200, gap: space.xs, paddingHorizontal: 6},
});

export default PartnerChoice;
