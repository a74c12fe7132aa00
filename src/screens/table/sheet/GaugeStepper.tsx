import Stepper from '../../../components/Stepper';
import {isNearLethal} from '../../../game/elimination';
import type {Gauge} from '../../../game/types';
import {colors} from '../../../theme';
import {useGaugeSteps} from '../useGaugeSteps';

interface GaugeStepperProps {
  gauge: Gauge;
  label: string;
  value: number;
  testID: string;
}

const GaugeStepper = ({gauge, ...props}: GaugeStepperProps) => (
  <Stepper
    {...props}
    target={useGaugeSteps(gauge)}
    color={isNearLethal(gauge.type, props.value) ? colors.amber : undefined}
  />
);

export default GaugeStepper;
