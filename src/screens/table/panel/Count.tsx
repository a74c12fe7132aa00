import {Text} from 'react-native';
import type {Size} from '../../../geometry';
import {colors, type} from '../../../theme';
import {capped} from '../../../wording/terms';
import {figureSize} from './facePlan';
import {panelStyles} from './panelStyles';

interface CountProps extends Size {
  value: number;
  warning: boolean;
  testID: string;
}

/** A number on a panel's control. Zero is quiet; near lethal it turns dark and gains a "!". */
const Count = ({value, warning, testID, ...room}: CountProps) => {
  const text = capped(value);
  const quiet = value === 0 ? colors.faint : colors.onPlayer;
  const style = [
    type.fitted,
    panelStyles.figures,
    {
      fontSize: figureSize(text.length + (warning ? 0.6 : 0), room),
      color: warning ? colors.onBright : quiet,
    },
  ];
  return (
    <>
      <Text testID={testID} allowFontScaling={false} style={style}>
        {text}
      </Text>
      {warning && (
        <Text allowFontScaling={false} style={style}>
          !
        </Text>
      )}
    </>
  );
};

export default Count;
