import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePicture} from '../../../components/usePicture';
import {placeStyle, seenSize} from '../../../seating/places';
import type {Place} from '../../../seating/places';
import HoldArea from '../../../touch/HoldArea';
import {artCredit} from '../../../wording/terms';
import type {Player} from '../../../game/types';
import {colors, radius} from '../../../theme';
import {useGaugeSteps} from '../useGaugeSteps';
import Artwork from './Artwork';
import OutVeil from './OutVeil';
import PanelFace from './PanelFace';
import SheetButton from './SheetButton';

interface PanelProps {
  player: Player;
  place: Place;
  onOpenSheet: (seat: number) => void;
}

const Panel = ({player, place, onOpenSheet}: PanelProps) => {
  const {id, seat, name, color, artUrl} = player;
  const art = usePicture(artUrl);
  const size = seenSize(place);
  const target = useGaugeSteps({type: 'life', playerId: id});
  const half = {target, width: size.width, height: size.height / 2};
  return (
    <View
      testID={`panel-${seat}`}
      style={[placeStyle(place), styles.panel, {backgroundColor: color}]}>
      {art && <Artwork {...art} color={color} />}
      <OutVeil playerId={id} />
      <HoldArea
        {...half}
        testID={`plus-${seat}`}
        kind="half"
        aria-label={`${name}: gain 1 life`}
        direction={1}
        style={styles.upper}
      />
      <HoldArea
        {...half}
        testID={`minus-${seat}`}
        kind="half"
        aria-label={`${name}: lose 1 life`}
        direction={-1}
        style={styles.lower}
      />
      <PanelFace
        player={player}
        size={size}
        credit={art && artCredit(player)}
      />
      <SheetButton
        player={player}
        panel={size}
        onPress={() => onOpenSheet(seat)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // Each layer has its own corners, since clipping the panel would cost on every redraw.
  panel: {borderRadius: radius.panel},
  upper: {
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  lower: {
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
    backgroundColor: colors.shade,
  },
});

export default memo(Panel);
