import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createStore, useStore} from 'zustand';
import Label from '../../components/Label';
import {useScale} from '../../components/scale';
import {forecast, isLethal} from '../../game/forecast';
import {lifeOf, readGauge} from '../../game/gauges';
import type {Gauge} from '../../game/moves';
import type {Size} from '../../geometry';
import {useSession} from '../../state/hooks';
import {TOUCH, colors, common, radius, space, type} from '../../theme';
import {useAnnouncement} from '../../touch/screenReader';
import KeyGrid from './KeyGrid';
import type {PadKey} from './KeyGrid';
import {answerTo, currentDraft} from './requests';
import type {AmountRequest, Draft} from './requests';

interface KeypadProps {
  request: AmountRequest;
  size: Size;
  onAnswer: (amount: number) => void;
}

const MAX_DIGITS = 9;
const DISPLAY = 60;

/** The numbers whose result is shown, and what to call them. */
const watched = (draft: Draft): {unit: string; gauges: Gauge[]} => {
  if ('victimIds' in draft) {
    return {unit: 'Life', gauges: draft.victimIds.map(lifeOf)};
  }
  if (draft.type !== 'commander') {
    return {unit: draft.type === 'life' ? 'Life' : 'Count', gauges: [draft]};
  }
  if (draft.infect) {
    return {
      unit: 'Poison',
      gauges: [{type: 'poison', playerId: draft.playerId}],
    };
  }
  return draft.noLifeLoss
    ? {unit: 'Damage', gauges: [draft]}
    : {unit: 'Life', gauges: [lifeOf(draft.playerId)]};
};

const Keypad = ({request, size, onAnswer}: KeypadProps) => {
  const session = useSession(whole => whole);
  // In a store, since two thumbs can lift before a redraw.
  const [typed] = useState(() =>
    createStore(() => ({digits: '', refused: false})),
  );
  const {digits, refused} = useStore(typed);
  const displayHeight = DISPLAY * useScale();

  const move = answerTo(session.tallies, request, Number(digits));
  const after = digits ? forecast(session, move) : session.tallies;
  const {unit, gauges} = watched(currentDraft(session.tallies, request));
  const result = gauges
    .map(
      gauge =>
        `${readGauge(session.tallies, gauge)} → ${readGauge(after, gauge)}`,
    )
    .join(', ');
  const lethal = !!digits && isLethal(session, move);
  const warning = refused ? `Up to ${MAX_DIGITS} digits` : lethal && 'Lethal';
  useAnnouncement(digits && `${digits}. ${warning || unit} ${result}`);

  const edit = (change: (was: string) => string) => {
    const next = change(typed.getState().digits);
    typed.setState({
      digits: next.slice(0, MAX_DIGITS),
      refused: next.length > MAX_DIGITS,
    });
  };
  const key = (digit: string): PadKey => ({
    testID: `key-${digit}`,
    text: digit,
    onPress: () => edit(was => String(Number(was + digit))),
  });
  const keys: PadKey[] = [
    ...[...'123456789'].map(key),
    {
      testID: 'key-delete',
      text: 'Delete digit',
      icon: 'backspace-outline',
      onPress: () => edit(was => was.slice(0, -1)),
    },
    key('0'),
    {
      testID: 'key-ok',
      text: 'OK',
      tone: digits ? 'primary' : 'idle',
      onPress: digits
        ? () => onAnswer(Number(typed.getState().digits))
        : undefined,
    },
  ];

  return (
    <>
      <View style={[common.row, styles.display, {height: displayHeight}]}>
        <Label
          testID="key-display"
          allowFontScaling={false}
          style={[type.number, styles.amount, !digits && styles.empty]}>
          {digits || 'Amount'}
        </Label>
        <View style={common.fill}>
          <Label
            allowFontScaling={false}
            style={[type.fine, styles.right, !!warning && styles.warning]}>
            {warning || unit}
          </Label>
          <Label
            testID="key-result"
            allowFontScaling={false}
            numberOfLines={2}
            style={[
              result.length > 14 ? type.fine : type.number,
              styles.right,
            ]}>
            {result}
          </Label>
        </View>
      </View>
      <KeyGrid
        keys={keys}
        plan={{
          width: size.width,
          height: Math.max(4 * TOUCH, size.height - displayHeight),
          columns: 3,
          rows: 4,
        }}
      />
    </>
  );
};

const styles = StyleSheet.create({
  display: {
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.table,
  },
  amount: {fontSize: 32},
  empty: {color: colors.placeholder},
  right: {textAlign: 'right'},
  warning: {color: colors.redText},
});

export default Keypad;
