import {useState} from 'react';
import {Platform, Text, View} from 'react-native';
import {useStore} from 'zustand';
import app from '../../../app.json';
import FormatChoices from '../../components/FormatChoices';
import Section from '../../components/frames/Section';
import Icon from '../../components/Icon';
import Page from '../../components/frames/Page';
import Row from '../../components/Row';
import Screen from '../../components/frames/Screen';
import SwitchRow from '../../components/SwitchRow';
import type {RouteProps} from '../../navigation/routes';
import {useStores} from '../../state/hooks';
import {colors, common, type} from '../../theme';
import {useAnnouncement} from '../../touch/screenReader';

const CACHE_STATES = {
  idle: {
    icon: 'delete-sweep',
    text: 'Removes cards, rulings, recent searches and images. Games and chosen artwork stay.',
  },
  cleared: {icon: 'check', text: 'Cache cleared'},
  failed: {icon: 'alert', text: 'Couldn’t clear the cache. Try again.'},
} as const;

const HAPTICS = Platform.select({
  android: 'A tick for each change, except in silent mode',
  default: 'A tick for each change',
});

const AppSettingsScreen = ({navigation}: RouteProps<'Settings'>) => {
  const {settings, cards} = useStores();
  const {defaultFormat, keepAwake, haptics} = useStore(settings);
  const [cache, setCache] = useState<keyof typeof CACHE_STATES>('idle');
  useAnnouncement(cache === 'idle' ? undefined : CACHE_STATES[cache].text);
  return (
    <Screen>
      <Page>
        <Section label="Default format">
          <FormatChoices
            testID="settings-format"
            selected={defaultFormat}
            onSelect={format => settings.update({defaultFormat: format})}
          />
        </Section>
        <Section label="At the table">
          <View style={common.card}>
            <SwitchRow
              testID="settings-keep-awake"
              title="Keep screen awake"
              subtitle="During a game"
              value={keepAwake}
              onChange={on => settings.update({keepAwake: on})}
              style={common.ruled}
            />
            <SwitchRow
              testID="settings-haptics"
              title="Haptics"
              subtitle={HAPTICS}
              value={haptics}
              onChange={on => settings.update({haptics: on})}
            />
          </View>
        </Section>
        <Section label="Storage">
          <Row
            testID="settings-clear-cache"
            title="Clear cache"
            subtitle={CACHE_STATES[cache].text}
            trailing={
              <Icon name={CACHE_STATES[cache].icon} color={colors.textMuted} />
            }
            onPress={async () =>
              setCache((await cards.clearCache()) ? 'cleared' : 'failed')
            }
            style={common.card}
          />
        </Section>
        <Section label="About">
          <Row
            testID="settings-privacy"
            title="Privacy"
            subtitle="What leaves your phone, and what stays"
            onPress={() => navigation.navigate('Privacy')}
            style={common.card}
          />
          <View style={[common.card, common.padded]}>
            <Text style={type.strong}>
              {app.displayName} {app.version}
            </Text>
            <Text style={type.caption}>
              {app.displayName} is unofficial Fan Content permitted under the
              Fan Content Policy. Not approved/endorsed by Wizards. Portions of
              the materials used are property of Wizards of the Coast. ©Wizards
              of the Coast LLC.
            </Text>
            <Text style={type.caption}>
              Card data and images come from Scryfall, which does not endorse
              this app.
            </Text>
            <Text style={type.caption}>
              The Barlow typeface is by The Barlow Project Authors, under the
              SIL Open Font License.
            </Text>
          </View>
        </Section>
      </Page>
    </Screen>
  );
};

export default AppSettingsScreen;
