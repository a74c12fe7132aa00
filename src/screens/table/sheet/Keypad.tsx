import {useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Button from '../../../components/Button';
import Grid from '../../../components/Grid';
import IconButton from '../../../components/IconButton';
import {colors, common, radius, type} from '../../../theme';
import PadKey from './PadKey';
import SheetBody from './SheetBody';

interface KeypadProps {
  wide: boolean;
  isLethal?: (amount: number) => boolean;
  onEnter: (amount: number) => void;
}

const MAX_DIGITS = 9;

const Keypad = ({wide, isLethal, onEnter}: KeypadProps) => {
  const [digits, setDigits] = useState('');
  const [refused, setRefused] = useState(false);

  const edit = (next: string) => {
    setRefused(next.length > MAX_DIGITS);
    setDigits(next.slice(0, MAX_DIGITS));
  };
  const key = (digit: number) => (
    <PadKey
      key={digit}
      testID={`key-${digit}`}
      text={String(digit)}
      onPress={() => edit(String(Number(digits + digit)))}
    />
  );
  const lethal = digits !== '' && isLethal?.(Number(digits));

  return (
    <SheetBody
      wide={wide}
      aside={
        <Grid columns={3}>
          {[1, 2, 3, 4, 5, 6, 7, 8, 9].map(key)}
          <IconButton
            testID="key-delete"
            icon="backspace-outline"
            label="Delete digit"
            onPress={() => edit(digits.slice(0, -1))}
            style={styles.tall}
          />
          {key(0)}
          <Button
            testID="key-ok"
            tone="primary"
            label="OK"
            disabled={digits === ''}
            onPress={() => onEnter(Number(digits))}
            style={styles.tall}
          />
        </Grid>
      }>
      <View aria-live="polite" style={[common.centre, styles.display]}>
        <Text
          testID="key-display"
          allowFontScaling={false}
          style={[type.display, !digits && styles.empty]}>
          {digits || 'Amount'}
        </Text>
        {(refused || lethal) && (
          <Text style={type.error}>
            {refused ? `Up to ${MAX_DIGITS} digits` : 'Lethal'}
          </Text>
        )}
      </View>
    </SheetBody>
  );
};

const styles = StyleSheet.create({
  display: {
    flexGrow: 1,
    minHeight: 80,
    borderRadius: radius.card,
    backgroundColor: colors.ground,
  },
  empty: {color: colors.placeholder},
  tall: {flexGrow: 1},
});

export default Keypad;
