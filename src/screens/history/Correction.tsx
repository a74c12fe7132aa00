import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {ScaleContext} from '../../components/scale';
import Scrim from '../../components/frames/Scrim';
import {findCorrectable} from '../../game/corrections';
import {useBackAction} from '../../navigation/useBackAction';
import {sheetScale} from '../../seating/sheetPlaces';
import {useSession} from '../../state/hooks';
import {colors, radius} from '../../theme';
import FullPad from '../amount/FullPad';
import {stepBack} from '../amount/requests';
import type {AmountRequest} from '../amount/requests';
import CorrectionDialog from './CorrectionDialog';

interface CorrectionProps {
  eventId: string;
  onClose: () => void;
}

const PAD_SIDE = 420;
/** No platform's navigation bar is taller. */
const NAVIGATION_BAR = 64;

/** Asks what was wrong with an event, on the full pad if it was the amount or an option. */
const Correction = ({eventId, onClose}: CorrectionProps) => {
  const entry = useSession(session => findCorrectable(session, eventId));
  const [request, setRequest] = useState<AmountRequest>();
  const frame = useSafeAreaFrame();
  const {top, bottom} = useSafeAreaInsets();
  const back = () => (request ? setRequest(stepBack(request)) : onClose());
  useBackAction(true, back);

  if (!request) {
    return (
      entry && (
        <CorrectionDialog entry={entry} onAsk={setRequest} onClose={onClose} />
      )
    );
  }
  const scale = sheetScale(frame);
  const size = {
    width: Math.min(frame.width, PAD_SIDE * scale),
    height: Math.min(
      frame.height - top - bottom - NAVIGATION_BAR,
      PAD_SIDE * scale,
    ),
  };
  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={back}
      style={[StyleSheet.absoluteFill, styles.frame]}>
      <Scrim />
      <View
        style={[
          styles.sheet,
          {
            width: size.width,
            height: size.height + bottom,
            paddingBottom: bottom,
          },
        ]}>
        <ScaleContext value={scale}>
          <FullPad
            request={request}
            size={size}
            onChange={setRequest}
            onBack={back}
            onClose={onClose}
          />
        </ScaleContext>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'flex-end'},
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});

export default Correction;
