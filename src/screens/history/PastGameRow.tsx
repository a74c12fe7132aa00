import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Button from '../../components/Button';
import Row from '../../components/Row';
import type {ListedGame} from '../../services/games/archive';
import {colors, common, space, type} from '../../theme';
import {PROBLEM_DETAILS} from '../../wording/storage';
import {outcomeText} from '../../wording/terms';
import {UNOPENABLE, gameCaption, playerNames} from './gameCaption';

interface PastGameRowProps {
  listed: ListedGame;
  onOpen: (key: string) => void;
  onDelete: (game: ListedGame) => void;
}

const ACTIONS = [{name: 'delete', label: 'Delete'}];

const PastGameRow = ({listed, onOpen, onDelete}: PastGameRowProps) => {
  const {key, value: game, problem} = listed;
  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <Button
          testID="past-game-delete"
          tone="danger"
          icon="delete"
          label="Delete"
          onPress={() => onDelete(listed)}
          style={styles.delete}
        />
      )}>
      <Row
        testID="past-game"
        title={game ? outcomeText(game) : UNOPENABLE}
        subtitle={game ? gameCaption(game) : PROBLEM_DETAILS[problem]}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={() => onDelete(listed)}
        onPress={() => onOpen(key)}
        style={common.ruled}>
        {game && <Text style={type.caption}>{playerNames(game)}</Text>}
      </Row>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  row: {backgroundColor: colors.ground},
  delete: {borderRadius: 0, paddingHorizontal: space.lg},
});

export default memo(PastGameRow);
