import {useNavigation, usePreventRemove} from '@react-navigation/native';

/** While `active`, the back button and back swipe call `onBack` instead of leaving the screen. */
export const useBackAction = (active: boolean, onBack: () => void): void => {
  const navigation = useNavigation();
  usePreventRemove(active, ({data: {action}}) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });
};
