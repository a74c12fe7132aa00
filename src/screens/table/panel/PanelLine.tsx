import type {Box} from '../../../geometry';
import {fitText} from '../../../wording/textFit';
import FittedText from '../FittedText';
import {panelStyles} from './panelStyles';

interface PanelLineProps {
  text: string;
  box: Box;
  /** Below this size the text is shortened instead. */
  leastSize: number;
  testID: string;
}

const PanelLine = ({text, box, leastSize, testID}: PanelLineProps) => {
  const fontSize = Math.max(
    leastSize,
    fitText(text, box.width, box.height * 0.8),
  );
  return (
    <FittedText
      testID={testID}
      numberOfLines={1}
      style={[panelStyles.placed, {...box, fontSize, lineHeight: box.height}]}>
      {text}
    </FittedText>
  );
};

export default PanelLine;
