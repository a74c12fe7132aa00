import {StyleSheet, Text, View} from 'react-native';
import Section from '../../components/frames/Section';
import {colors, common, radius, space, type} from '../../theme';
import type {Card} from '../../types/card';

interface LegalitiesProps {
  legalities: Card['legalities'];
}

const STATUSES = [
  {
    status: 'legal',
    label: 'Legal',
    backgroundColor: colors.green,
    color: colors.onBright,
  },
  {
    status: 'restricted',
    label: 'Restricted',
    backgroundColor: colors.amber,
    color: colors.onBright,
  },
  {
    status: 'banned',
    label: 'Banned',
    backgroundColor: colors.red,
    color: colors.onBright,
  },
  {
    status: 'not_legal',
    label: 'Not legal',
    backgroundColor: colors.raised,
    color: colors.textMuted,
  },
];

/** Formats whose name is not just their key with a capital. */
const SPELLINGS: Partial<Record<string, string>> = {
  competitivebrawl: 'Competitive Brawl',
  duel: 'Duel Commander',
  future: 'Future Standard',
  oldschool: 'Old School',
  paupercommander: 'Pauper Commander',
  penny: 'Penny Dreadful',
  predh: 'PreDH',
  standardbrawl: 'Standard Brawl',
  tlr: 'TLR',
};

const formatName = (key: string): string =>
  SPELLINGS[key] ?? key.charAt(0).toUpperCase() + key.slice(1);

const Legalities = ({legalities}: LegalitiesProps) => (
  <Section label="Legalities">
    {STATUSES.map(({status, label, ...paint}) => {
      const formats = Object.keys(legalities)
        .filter(key => legalities[key] === status)
        .map(formatName)
        .sort();
      return (
        formats.length > 0 && (
          <View
            key={status}
            testID={`legality-${status}`}
            accessible
            style={common.tight}>
            <Text style={type.strong}>{label}</Text>
            <View style={[common.wrap, common.tight]}>
              {formats.map(format => (
                <Text key={format} style={[type.caption, styles.pill, paint]}>
                  {format}
                </Text>
              ))}
            </View>
          </View>
        )
      );
    })}
  </Section>
);

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});

export default Legalities;
