import {StyleSheet, Text, View} from 'react-native';
import {arrangeSeats, placeStyle} from '../../seating/places';
import Tappable from '../../components/Tappable';
import type {Layout} from '../../seating/layouts';
import type {Profile} from '../../game/types';
import {colors, common, fonts, radius, space, type} from '../../theme';

interface LayoutPictureProps {
  layout: Layout;
  profiles: readonly Profile[];
  selected: boolean;
  onPress: () => void;
}

const PHONE = {left: 24, top: 24, width: 360, height: 600};
const SCALE = 1 / 6;

const LayoutPicture = ({
  layout,
  profiles,
  selected,
  onPress,
}: LayoutPictureProps) => (
  <Tappable
    testID={`setup-layout-${layout.id}`}
    role="radio"
    aria-checked={selected}
    aria-label={layout.label}
    onPress={onPress}
    style={[common.card, styles.option, selected && styles.selected]}>
    <View style={styles.phone}>
      {arrangeSeats(layout, PHONE).seats.map(({box, turn}, seat) => {
        const small = {
          left: box.left * SCALE,
          top: box.top * SCALE,
          width: box.width * SCALE,
          height: box.height * SCALE,
        };
        return (
          <View
            key={seat}
            style={[
              placeStyle({box: small, turn}),
              common.centre,
              styles.seat,
              {backgroundColor: profiles[seat].color},
            ]}>
            <Text allowFontScaling={false} style={styles.number}>
              {seat + 1}
            </Text>
          </View>
        );
      })}
    </View>
    <Text
      style={[type.caption, type.centred, selected && styles.selectedLabel]}>
      {layout.label}
    </Text>
  </Tappable>
);

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selected: {borderColor: colors.accent},
  selectedLabel: {color: colors.text, fontWeight: '600'},
  phone: {
    width: (PHONE.width + 2 * PHONE.left) * SCALE,
    height: (PHONE.height + 2 * PHONE.top) * SCALE,
    borderRadius: radius.control,
    backgroundColor: colors.table,
  },
  seat: {borderRadius: 4},
  number: {color: colors.onPlayer, fontFamily: fonts.display, fontSize: 16},
});

export default LayoutPicture;
