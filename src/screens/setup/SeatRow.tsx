import type {ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import NameField from '../../components/NameField';
import {defaultName} from '../../game/names';
import type {Profile} from '../../game/types';
import {colors, common, radius, space, type} from '../../theme';
import {isolate} from '../../wording/names';

interface SeatRowProps {
  seat: number;
  profile: Profile;
  onRename: (name: string) => void;
  /** Stands beside the name. */
  children: ReactNode;
}

const BADGE = {width: 32, height: 48};

const belongings = ({partner, commanders, artUrl}: Profile): string => {
  const names = commanders?.slice(0, partner ? 2 : 1).filter(Boolean) ?? [];
  return [
    artUrl && 'Artwork',
    partner && names.length < 2 && 'Partners',
    names.map(isolate).join(' + '),
  ]
    .filter(Boolean)
    .join(' · ');
};

/** A seat's number on its player's colour, their name, and what else they bring. */
const SeatRow = ({seat, profile, onRename, children}: SeatRowProps) => {
  const brings = belongings(profile);
  return (
    <View style={common.tight}>
      <View style={[common.row, styles.row]}>
        <View
          testID={`setup-colour-${seat}`}
          aria-hidden
          style={[
            common.centre,
            styles.badge,
            {backgroundColor: profile.color},
          ]}>
          <Text allowFontScaling={false} style={[type.number, styles.number]}>
            {seat + 1}
          </Text>
        </View>
        <View style={common.fill}>
          <NameField
            testID={`setup-name-${seat}`}
            label={`Name of player ${seat + 1}`}
            placeholder={defaultName(seat)}
            initialName={profile.name}
            onChangeName={onRename}
          />
        </View>
        {children}
      </View>
      {!!brings && (
        <Text
          testID={`setup-brings-${seat}`}
          numberOfLines={1}
          style={[type.caption, styles.brings]}>
          {brings}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'flex-end'},
  badge: {...BADGE, borderRadius: radius.control},
  number: {color: colors.onPlayer},
  brings: {marginStart: BADGE.width + space.sm},
});

export default SeatRow;
