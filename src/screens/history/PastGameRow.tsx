import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Button from '../../components/Button';
import Row from '../../components/Row';
import {PROBLEM_DETAILS, outcomeText} from '../../wording/terms';
import type {ArchiveEntry} from '../../services/gameArchive';
import {colors, common, space, type} from '../../theme';
import {gameCaption} from './gameCaption';

interface PastGameRowProps {
  entry: ArchiveEntry;
  onOpen: (key: string) => void;
  onDelete: (key: string) => void;
}

const ACTIONS = [{name: 'delete', label: 'Delete'}];

const unbroken = (name: string) => name.replace(/ /g, '\u00a0');

const PastGameRow = ({
  entry: {key, value: game, problem},
  onOpen,
  onDelete,
}: PastGameRowProps) => (
  <Swipeable
    overshootRight={false}
    childrenContainerStyle={styles.row}
    renderRightActions={() => (
      <Button
        testID="past-game-delete"
        tone="danger"
        icon="delete"
        label="Delete"
        onPress={() => onDelete(key)}
        style={styles.delete}
      />
    )}>
    <Row
      testID="past-game"
      title={game ? outcomeText(game) : 'A game that can’t be opened'}
      subtitle={game ? gameCaption(game) : PROBLEM_DETAILS[problem]}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => onDelete(key)}
      onPress={() => onOpen(key)}
      style={common.ruled}>
      {game && (
        <Text style={type.caption}>
          {game.players.map(({name}) => unbroken(name)).join(', ')}
        </Text>
      )}
    </Row>
  </Swipeable>
);

const styles = StyleSheet.create({
  row: {backgroundColor: colors.ground},
  delete: {borderRadius: 0, paddingHorizontal: space.lg},
});

export default memo(PastGameRow);
