import List from '../../components/frames/List';
import Row from '../../components/Row';
import Screen from '../../components/frames/Screen';
import type {RouteProps} from '../../navigation/routes';
import {headingOf} from '../../services/rulebook/parts';
import {useRulebook} from '../../state/rulebook';
import {common} from '../../theme';

const ChapterScreen = ({navigation, route}: RouteProps<'RuleChapter'>) => {
  const chapter = useRulebook().data?.book.chapters.find(
    ({number}) => number === route.params.number,
  );
  return (
    <Screen>
      <List
        data={chapter?.sections}
        initialNumToRender={16}
        renderItem={({item}) => (
          <Row
            title={headingOf(item)}
            onPress={() =>
              navigation.navigate('RulePart', {
                id: item.number,
                title: headingOf(item),
              })
            }
            style={common.ruled}
          />
        )}
      />
    </Screen>
  );
};

export default ChapterScreen;
