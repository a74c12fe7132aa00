import {useMemo} from 'react';
import type {Ref} from 'react';
import {Platform, ScrollView} from 'react-native';
import type {ScrollViewProps} from 'react-native';
import {ScrollView as GestureScrollView} from 'react-native-gesture-handler';
import {TouchContext, useSurface} from './context';

interface ScrollAreaProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** On Android, dragging React Native's own would cancel every other player's finger. */
const CrowdedScrollView =
  Platform.OS === 'android' ? GestureScrollView : ScrollView;

/** Takes the presses on its controls as soon as it is dragged: iOS can be late to cancel them. */
const ScrollArea = (props: ScrollAreaProps) => {
  const own = useSurface();
  const scope = useMemo(() => ({...own, scrolls: true}), [own]);
  const Scroller = own.crowded ? CrowdedScrollView : ScrollView;
  return (
    <TouchContext value={scope}>
      <Scroller
        // A sheet moves when the keyboard goes, so no stray tap may put that away.
        keyboardShouldPersistTaps={own.crowded ? 'always' : 'handled'}
        onScrollBeginDrag={() => own.touches.scroll(own.surfaces[0])}
        {...props}
      />
    </TouchContext>
  );
};

export default ScrollArea;
