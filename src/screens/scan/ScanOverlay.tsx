import {StyleSheet, Text, View} from 'react-native';
import Button from '../../components/Button';
import {NEEDS_CONNECTION} from '../../wording/terms';
import {SCAN_FRAME} from '../../services/scan/frame';
import {colors, common, radius, space, type} from '../../theme';
import {useAnnouncement} from '../../touch/screenReader';
import type {Scanner} from './useScanner';

interface ScanOverlayProps {
  scanner: Scanner;
}

const UNREAD = "Couldn't read the name — try more light or type it";
const MESSAGES = {
  lookingUp: 'Looking it up…',
  unavailable: NEEDS_CONNECTION,
  notFound: UNREAD,
  refused: UNREAD,
};

const ScanOverlay = ({scanner: {title, status, lookUp}}: ScanOverlayProps) => {
  useAnnouncement(status && MESSAGES[status]);
  return (
    <View style={[StyleSheet.absoluteFill, styles.through]}>
      <View style={[common.fill, styles.side, styles.above]}>
        <Text style={[type.body, type.centred, styles.caption]}>
          {status ? MESSAGES[status] : 'Fit the card’s name in the frame'}
        </Text>
      </View>
      <View style={styles.frame} />
      <View style={[common.fill, styles.side, styles.through]}>
        {title && (
          <Button
            testID="scan-text"
            icon="magnify"
            label={title.readings[0]}
            onPress={() => lookUp(title)}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  through: {pointerEvents: 'box-none'},
  side: {alignItems: 'center', padding: space.md},
  above: {justifyContent: 'flex-end'},
  caption: {
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
  frame: {
    width: `${SCAN_FRAME.width}%`,
    aspectRatio: SCAN_FRAME.aspectRatio,
    alignSelf: 'center',
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: colors.text,
  },
});

export default ScanOverlay;
