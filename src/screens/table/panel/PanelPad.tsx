import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import FittedText from '../../../components/FittedText';
import IconButton from '../../../components/IconButton';
import type {Player} from '../../../game/types';
import type {Size} from '../../../geometry';
import {useSession, useStores} from '../../../state/hooks';
import {colors, common, radius, space} from '../../../theme';
import Layer from '../../../touch/Layer';
import type {Attacker} from '../../../wording/attackers';
import {capped} from '../../../wording/terms';
import {fitWording} from '../../../wording/textFit';
import {amountKeys} from '../../amount/amountKeys';
import KeyGrid from '../../amount/KeyGrid';
import PadTitle from '../../amount/PadTitle';
import PartnerChoice, {WHICH_PARTNER} from '../../amount/PartnerChoice';
import type {AmountRequest} from '../../amount/requests';
import {attackersIn} from '../../amount/useAttackers';
import {useAnswer, usePad} from '../../amount/usePad';
import {useOverlays} from '../overlays';
import type {PadPlan} from './padPlan';
import {useAsk} from './useAsk';

interface PanelPadProps {
  player: Player;
  request: AmountRequest;
  attackers: Attacker[][];
  size: Size;
  plan: PadPlan;
}

const LEFT_ALONE_MS = 8000;
/** A finger already on its way to a key must not land on the life total instead. */
const LEAVING_MS = 600;

/** Says when the pad is about to close by itself. With a screen reader it never does. */
const useLeaving = (seat: number, request: AmountRequest): boolean => {
  const {device} = useStores();
  const {setPad} = useOverlays();
  const [abandoned, setAbandoned] = useState<AmountRequest>();
  const leaving = abandoned === request;
  useEffect(() => {
    const abandon = async () => {
      if (!(await device.isScreenReaderOn())) {
        setAbandoned(request);
      }
    };
    const timer = leaving
      ? setTimeout(() => setPad(seat), LEAVING_MS)
      : setTimeout(abandon, LEFT_ALONE_MS);
    return () => clearTimeout(timer);
  }, [device, setPad, seat, request, leaving]);
  return leaving;
};

const PanelPad = ({
  player: {id, seat, color},
  request,
  attackers,
  size,
  plan,
}: PanelPadProps) => {
  const {setPad, openSheet} = useOverlays();
  const close = () => setPad(seat);
  const ask = useAsk(seat, size);
  const answer = useAnswer(request, close);
  const pad = usePad(request);
  const life = useSession(({tallies}) => capped(tallies[id].life));
  const leaving = useLeaving(seat, request);
  const {header, keys, amounts} = plan;
  const {partners, attacker} = attackersIn(attackers, request);
  const asksWhich = request.step === 'commander';
  const lifeSize = header * 0.8;
  const textWidth = size.width - 2 * space.md - life.length * lifeSize * 0.5;
  const subtitle = fitWording(
    asksWhich ? [WHICH_PARTNER] : pad.subtitles,
    textWidth,
    header * 0.33,
  );
  return (
    <Layer
      testID={`pad-${seat}`}
      covered={leaving}
      onAccessibilityEscape={close}
      style={[StyleSheet.absoluteFill, styles.pad, leaving && styles.leaving]}>
      <View style={[styles.header, {height: header}]}>
        <View style={common.fill}>
          <PadTitle
            draft={request.draft}
            attacker={attacker}
            width={textWidth}
            fontSize={header * 0.42}
          />
          <FittedText
            testID={`pad-${seat}-subtitle`}
            numberOfLines={1}
            style={[styles.subtitle, {fontSize: subtitle.fontSize}]}>
            {subtitle.text}
          </FittedText>
        </View>
        <FittedText aria-label={`${life} life`} style={{fontSize: lifeSize}}>
          {life}
        </FittedText>
      </View>
      {asksWhich ? (
        <View style={styles.which}>
          <PartnerChoice
            testID={`pad-${seat}-commander`}
            request={request}
            partners={partners}
            onChange={ask}
          />
          <IconButton
            testID={`pad-${seat}-close`}
            icon="close"
            label="Close"
            onPress={close}
          />
        </View>
      ) : (
        <KeyGrid
          plan={keys}
          keys={[
            ...amountKeys(`pad-${seat}`, amounts, pad, answer),
            {
              testID: `pad-${seat}-more`,
              text: 'More',
              label: 'More amounts and options',
              tone: 'word',
              span: keys.columns * keys.rows - amounts - 1,
              onPress: () => openSheet({seat, request, from: 'pad'}),
            },
            {
              testID: `pad-${seat}-close`,
              text: 'Close',
              icon: 'close',
              onPress: close,
            },
          ]}
        />
      )}
      <View style={[common.overlay, styles.edge, {borderColor: color}]} />
    </Layer>
  );
};

const styles = StyleSheet.create({
  pad: {
    alignItems: 'center',
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  leaving: {opacity: 0.5},
  edge: {borderRadius: radius.panel, borderWidth: 2},
  header: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingTop: 3,
  },
  subtitle: {color: colors.textMuted},
  which: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    paddingBottom: 6,
  },
});

export default PanelPad;
