import {StyleSheet, Text, View} from 'react-native';
import PlayerBadge from '../../../components/PlayerBadge';
import Tappable from '../../../components/Tappable';
import {commanderName} from '../../../wording/terms';
import {lastHit} from '../../../game/commanders';
import type {Threat} from '../../../game/commanders';
import {isNearLethal} from '../../../game/elimination';
import {usePlayers, useSession} from '../../../state/hooks';
import {colors, common, fonts, radius, space, type} from '../../../theme';
import {distanceToLethal} from './amountRequests';
import type {AmountRequest} from './amountRequests';
import GaugeStepper from './GaugeStepper';
import PadKey from './PadKey';

interface ThreatRowProps {
  threat: Threat;
  request: AmountRequest;
  onAsk: (request: AmountRequest) => void;
  onAnswer: (request: AmountRequest, amount: number) => void;
}

const ThreatRow = ({
  threat: {cell, owner, amount, pips},
  request,
  onAsk,
  onAnswer,
}: ThreatRowProps) => {
  const players = usePlayers();
  const again = useSession(({table}) => lastHit(table, cell));
  const id = `damage-${owner.seat}-${cell.commanderIndex}`;
  const name = commanderName(owner.name, pips);
  const distance = distanceToLethal(amount);
  return (
    <View style={styles.row}>
      <Tappable
        testID={`${id}-enter`}
        aria-label={`Enter a hit from ${name}. ${distance}`}
        onPress={() => onAsk(request)}
        style={styles.enter}>
        <PlayerBadge player={owner} players={players} size={28} pips={pips} />
        <View style={common.fill}>
          <View style={styles.name}>
            <Text
              numberOfLines={1}
              style={[type.body, common.shrink, styles.owner]}>
              {owner.name}
            </Text>
            {pips > 0 && (
              <Text style={[type.caption, styles.small]}>
                {pips === 1 ? '1st' : '2nd'}
              </Text>
            )}
          </View>
          <Text
            style={[
              type.caption,
              styles.small,
              isNearLethal('commander', amount) && styles.near,
            ]}>
            {distance}
          </Text>
        </View>
        {!again && <Text style={[type.strong, styles.hit]}>Hit</Text>}
      </Tappable>
      {!!again && (
        <PadKey
          testID={`${id}-again`}
          text={`+${again}`}
          label={`${name} hits for ${again} again`}
          lethal={request.isLethal?.(again)}
          small
          onPress={() => onAnswer(request, again)}
        />
      )}
      <GaugeStepper
        testID={id}
        gauge={cell}
        label={`Damage from ${name}`}
        value={amount}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  enter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 6,
    paddingRight: 2,
    borderRadius: radius.control,
    backgroundColor: colors.accentWash,
  },
  name: {flexDirection: 'row', alignItems: 'baseline', gap: space.xs},
  owner: {fontFamily: fonts.display},
  small: {fontSize: 12, fontFamily: fonts.display},
  near: {color: colors.amber},
  hit: {color: colors.accent, paddingRight: space.sm},
});

export default ThreatRow;
