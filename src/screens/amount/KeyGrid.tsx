import {StyleSheet, Text, View} from 'react-native';
import Icon from '../../components/Icon';
import type {IconName} from '../../components/Icon';
import {cellsOf} from '../../geometry';
import type {Size} from '../../geometry';
import {colors, radius, type} from '../../theme';
import KeyArea from '../../touch/KeyArea';
import {asButton} from '../../touch/screenReader';
import {LEAST_TEXT} from '../../wording/textFit';

export interface PadKey {
  testID: string;
  text: string;
  /** Drawn in place of the text. */
  icon?: IconName;
  label?: string;
  tone?: keyof typeof TONES;
  marked?: boolean;
  /** In cells. */
  span?: number;
  onPress?: () => void;
}

export interface KeyGridPlan extends Size {
  columns: number;
  rows: number;
}

interface KeyGridProps {
  plan: KeyGridPlan;
  keys: PadKey[];
}

const TONES = {
  number: {face: {backgroundColor: colors.key}, ink: {color: colors.text}},
  word: {face: {backgroundColor: colors.key}, ink: {color: colors.accentText}},
  lethal: {
    face: {backgroundColor: colors.redWash},
    ink: {color: colors.redText},
  },
  primary: {
    face: {backgroundColor: colors.accent},
    ink: {color: colors.onBright},
  },
  idle: {
    face: {backgroundColor: colors.raised},
    ink: {color: colors.placeholder},
  },
};

const KeyGrid = ({
  plan: {width, height, columns, rows},
  keys,
}: KeyGridProps) => {
  const cells = cellsOf({left: 0, top: 0, width, height}, columns, rows);
  const fontSize = Math.min(
    40,
    0.52 * Math.min(width / columns, height / rows),
  );
  const sizes = {number: {fontSize}, word: {fontSize: fontSize * 0.68}};
  let next = 0;
  const placed = keys.map(({span = 1, onPress}) => {
    const cell = cells[next];
    next += span;
    return {box: {...cell, width: cell.width * span}, onPress};
  });
  return (
    <KeyArea keys={placed} style={{width, height}}>
      {keys.map(
        (
          {testID, text, icon, label = text, tone = 'number', marked, onPress},
          index,
        ) => (
          <View
            key={testID}
            testID={testID}
            {...asButton(label, onPress)}
            style={[
              styles.key,
              placed[index].box,
              TONES[tone].face,
              marked && styles.marked,
            ]}>
            {icon ? (
              <Icon name={icon} style={sizes.number} />
            ) : (
              <Text
                allowFontScaling={false}
                style={[
                  type.fitted,
                  TONES[tone].ink,
                  tone === 'word' ? sizes.word : sizes.number,
                ]}>
                {text}
              </Text>
            )}
            {tone === 'lethal' && (
              <Icon
                name="skull"
                color={colors.redText}
                style={[
                  styles.skull,
                  {fontSize: Math.max(LEAST_TEXT, fontSize * 0.42)},
                ]}
              />
            )}
          </View>
        ),
      )}
    </KeyArea>
  );
};

const styles = StyleSheet.create({
  // The border is the gap between keys, so that a finger in the gap still presses one.
  key: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control + 2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  marked: {borderColor: colors.accent},
  skull: {position: 'absolute', top: 1, right: 1},
});

export default KeyGrid;
