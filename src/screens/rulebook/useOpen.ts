import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {RouteProps} from '../../navigation/routes';
import {headingOf} from '../../services/rulebook/parts';
import type {Destination} from '../../services/rulebook/references';

/** Opens a destination on a screen of its own, so that Back returns. */
export const useOpen = (): ((destination: Destination) => void) => {
  const navigation = useNavigation<RouteProps<'Rulebook'>['navigation']>();
  return useCallback(
    destination => {
      // The second half of a double tap.
      if (!navigation.isFocused()) {
        return;
      }
      if ('chapter' in destination) {
        const {chapter} = destination;
        navigation.push('RuleChapter', {
          number: chapter.number,
          title: headingOf(chapter),
        });
      } else {
        const {part, passageIndex} = destination;
        navigation.push('RulePart', {
          id: part.id,
          title: part.heading,
          passageIndex,
        });
      }
    },
    [navigation],
  );
};
