import {Text} from 'react-native';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {type} from '../../theme';
import {PRIVACY} from '../../wording/privacy';

const PrivacyScreen = () => (
  <Screen>
    <Page>
      {PRIVACY.map(({heading, paragraphs}) => (
        <Section key={heading} label={heading}>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} selectable style={type.prose}>
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
    </Page>
  </Screen>
);

export default PrivacyScreen;
