import {Text, View} from 'react-native';
import Notice from '../../components/status/Notice';
import Page from '../../components/frames/Page';
import Row from '../../components/Row';
import {
  CREDITS,
  GLOSSARY,
  INTRODUCTION,
  headingOf,
} from '../../services/rulebook/parts';
import {common, type} from '../../theme';
import type {Rulebook} from '../../types/rulebook';

interface ContentsProps {
  book: Rulebook;
  onChapter: (number: string, title: string) => void;
  onPart: (id: string) => void;
}

const Contents = ({book, onChapter, onPart}: ContentsProps) => (
  <Page>
    {book.effectiveDate ? (
      <Text style={type.caption}>
        Comprehensive Rules, effective {book.effectiveDate}
      </Text>
    ) : (
      <Notice
        title="Sample rulebook"
        detail="This is not the Comprehensive Rules."
      />
    )}
    <View style={common.card}>
      {book.chapters.map(chapter => (
        <Row
          key={chapter.number}
          testID="rules-chapter"
          title={headingOf(chapter)}
          onPress={() => onChapter(chapter.number, headingOf(chapter))}
        />
      ))}
    </View>
    <View style={common.card}>
      {[GLOSSARY, INTRODUCTION, CREDITS].map(id => (
        <Row key={id} title={id} onPress={() => onPart(id)} />
      ))}
    </View>
  </Page>
);

export default Contents;
