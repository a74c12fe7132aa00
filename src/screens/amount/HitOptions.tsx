import {StyleSheet, View} from 'react-native';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import {lifelinkGainer} from '../../game/hits';
import type {Hit, Keywords} from '../../game/moves';
import {usePlayers, useStores} from '../../state/hooks';
import {colors, common, radius, type} from '../../theme';
import {nameOf} from '../../wording/names';
import OptionChip from './OptionChip';
import OptionRow from './OptionRow';
import type {AmountRequest} from './requests';

interface HitOptionsProps {
  hit: Hit;
  request: AmountRequest;
  onChange: (request: AmountRequest) => void;
}

const HitOptions = ({hit, request, onChange}: HitOptionsProps) => {
  const {games} = useStores();
  const players = usePlayers();
  const {
    sourcePlayerId,
    commanderIndex,
    lifelink,
    infect,
    toxic = 0,
    noLifeLoss,
  } = hit;
  const gainerId = lifelinkGainer(hit);

  const edit = (changes: Partial<Hit>) =>
    onChange({...request, draft: {...hit, ...changes}, step: undefined});
  const switchKeyword = (changes: Keywords) => {
    // A correction is about one hit, not about the commander.
    if (!request.eventId) {
      const keywords = {lifelink, infect, toxic, ...changes};
      games.dispatch({
        type: 'keywords',
        sourcePlayerId,
        commanderIndex,
        keywords,
      });
    }
    edit(changes);
  };

  return (
    <>
      <OptionRow>
        <OptionChip
          testID="hit-lifelink"
          label="Lifelink"
          on={!!lifelink}
          onPress={() => switchKeyword({lifelink: !lifelink})}
        />
        <OptionChip
          testID="hit-controller"
          icon="heart-plus"
          label={gainerId ? nameOf(players, gainerId) : 'Who gains'}
          aria-label={
            gainerId
              ? `${nameOf(players, gainerId)} gains the life`
              : 'Who gains the life'
          }
          disabled={!lifelink || players.length < 2}
          onPress={() => onChange({...request, step: 'player'})}
        />
        <OptionChip
          testID="hit-infect"
          label="Infect"
          on={!!infect}
          onPress={() => switchKeyword({infect: !infect})}
        />
      </OptionRow>
      <OptionRow>
        <View style={styles.toxic}>
          <View
            style={[common.overlay, styles.outline, toxic > 0 && styles.on]}
          />
          <IconButton
            testID="hit-toxic-minus"
            icon="minus"
            label="Less toxic"
            disabled={toxic === 0}
            onPress={() => switchKeyword({toxic: toxic - 1})}
          />
          <Label
            testID="hit-toxic"
            allowFontScaling={false}
            style={[type.compact, type.centred, common.fill]}>
            {toxic > 0 ? `Toxic ${toxic}` : 'Toxic'}
          </Label>
          <IconButton
            testID="hit-toxic-plus"
            icon="plus"
            label="More toxic"
            onPress={() => switchKeyword({toxic: toxic + 1})}
          />
        </View>
        <OptionChip
          testID="hit-no-life"
          label="No life loss"
          on={!!noLifeLoss}
          onPress={() => edit({noLifeLoss: !noLifeLoss})}
        />
      </OptionRow>
    </>
  );
};

const styles = StyleSheet.create({
  toxic: {flex: 1.3, flexDirection: 'row', alignItems: 'center'},
  outline: {
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  on: {backgroundColor: colors.accentWash, borderColor: colors.accent},
});

export default HitOptions;
