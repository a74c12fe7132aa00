import Stepper from '../../../components/Stepper';
import {isNearLethal} from '../../../game/elimination';
import {readGauge} from '../../../game/gauges';
import type {Gauge} from '../../../game/moves';
import {useSession} from '../../../state/hooks';
import {colors} from '../../../theme';
import {useGaugeSteps} from '../useGaugeSteps';

interface GaugeStepperProps {
  gauge: Gauge;
  label: string;
  testID: string;
}

const GaugeStepper = ({gauge, ...props}: GaugeStepperProps) => {
  const value = useSession(({tallies}) => readGauge(tallies, gauge));
  return (
    <Stepper
      {...props}
      value={value}
      target={useGaugeSteps(gauge)}
      color={isNearLethal(gauge.type, value) ? colors.amber : undefined}
    />
  );
};

export default GaugeStepper;
