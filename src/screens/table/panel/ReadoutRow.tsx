import {StyleSheet, View} from 'react-native';
import FittedText from '../../../components/FittedText';
import Icon from '../../../components/Icon';
import type {Size} from '../../../geometry';
import {colors, common} from '../../../theme';
import {LEAST_TEXT, fitWording} from '../../../wording/textFit';
import Count from './Count';
import {panelStyles} from './panelStyles';
import type {Readout} from './readouts';

interface ReadoutRowProps extends Size {
  readout: Readout;
}

/** Five letters, and two figures, of the smallest text. */
const LABEL_WIDTH = 27;
const LEAST_VALUE = 13;

const ReadoutRow = ({
  readout: {mark, values},
  width,
  height,
}: ReadoutRowProps) => {
  const markWidth =
    'icon' in mark
      ? width * 0.4
      : Math.min(
          Math.max(LABEL_WIDTH, width * 0.4),
          width - values.length * LEAST_VALUE,
        );
  const valueWidth = (width - markWidth) / values.length;
  const label =
    'labels' in mark && fitWording(mark.labels, markWidth - 2, height * 0.62);
  const [{warning: alarmed}] = values;
  return (
    <View style={[styles.row, {width, height}]}>
      <View
        style={[
          common.centre,
          {width: markWidth},
          'color' in mark
            ? {backgroundColor: mark.color}
            : [styles.icon, alarmed && panelStyles.warning],
        ]}>
        {'icon' in mark && (
          <Icon
            name={mark.icon}
            size={Math.max(LEAST_TEXT, Math.min(markWidth - 2, height * 0.8))}
            color={alarmed ? colors.onBright : colors.onPlayer}
          />
        )}
        {label && (
          <FittedText numberOfLines={1} style={{fontSize: label.fontSize}}>
            {label.text}
          </FittedText>
        )}
      </View>
      {values.map(({testID, value, warning}, index) => (
        <View
          key={testID}
          style={[
            styles.row,
            common.fill,
            common.centre,
            index > 0 && styles.second,
            warning && panelStyles.warning,
          ]}>
          <Count
            testID={testID}
            value={value}
            warning={warning}
            width={valueWidth - 4}
            height={height * 0.68}
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  icon: {alignItems: 'flex-end'},
  second: {borderLeftWidth: 1, borderColor: colors.faint},
});

export default ReadoutRow;
