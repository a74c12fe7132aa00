import {StyleSheet} from 'react-native';
import {lifeOf} from '../../../game/gauges';
import type {Player} from '../../../game/types';
import type {Size} from '../../../geometry';
import {colors, radius} from '../../../theme';
import HoldArea from '../../../touch/HoldArea';
import {useGaugeSteps} from '../useGaugeSteps';

interface HalvesProps {
  player: Player;
  size: Size;
}

const Halves = ({player: {id, seat, name}, size}: HalvesProps) => {
  const half = {
    kind: 'half',
    target: useGaugeSteps(lifeOf(id)),
    width: size.width,
    height: size.height / 2,
  } as const;
  return (
    <>
      <HoldArea
        {...half}
        testID={`plus-${seat}`}
        aria-label={`${name}: gain 1 life`}
        direction={1}
        style={styles.upper}
      />
      <HoldArea
        {...half}
        testID={`minus-${seat}`}
        aria-label={`${name}: lose 1 life`}
        direction={-1}
        style={styles.lower}
      />
    </>
  );
};

const styles = StyleSheet.create({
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

export default Halves;
