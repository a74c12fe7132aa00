import {Text} from 'react-native';
import Page from '../../components/frames/Page';
import Screen from '../../components/frames/Screen';
import Section from '../../components/frames/Section';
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
