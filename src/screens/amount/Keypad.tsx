import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createStore, useStore} from 'zustand';
import Label from '../../components/Label';
import {useScale} from '../../components/scale';
import {forecast, isLethal} from '../../game/forecast';
import {lifeOf, readGauge} from '../../game/gauges';
import type {Gauge} from '../../game/moves';
import type {Tallies} from '../../game/types';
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

/** The number whose result is shown, and what to call it. */
const watched = (tallies: Tallies, draft: Draft): [string, Gauge] => {
  if ('victimIds' in draft) {
    const [lowest = draft.playerId] = [...draft.victimIds].sort(
      (a, b) => tallies[a].life - tallies[b].life,
    );
    return ['Lowest life', lifeOf(lowest)];
  }
  if (draft.type !== 'commander') {
    return [draft.type === 'life' ? 'Life' : 'Count', draft];
  }
  if (draft.infect) {
    return ['Poison', {type: 'poison', playerId: draft.playerId}];
  }
  return draft.noLifeLoss
    ? ['Damage', draft]
    : ['Life', lifeOf(draft.playerId)];
};

const Keypad = ({request, size, onAnswer}: KeypadProps) => {
  const session = useSession(whole => whole);
  // In a store, since two thumbs can lift before a redraw.
  const [typed] = useState(() =>
    createStore(() => ({digits: '', refused: false})),
  );
  const {digits, refused} = useStore(typed);
  const displayHeight = DISPLAY * useScale();

  const {tallies} = session;
  const move = answerTo(tallies, request, Number(digits));
  const after = digits ? forecast(session, move) : tallies;
  const [unit, gauge] = watched(tallies, currentDraft(tallies, request));
  const result = `${readGauge(tallies, gauge)} → ${readGauge(after, gauge)}`;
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
