import {useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../state/hooks';
import {colors, common, space} from '../../theme';
import ScrollArea from '../../touch/ScrollArea';
import Icon from '../Icon';

interface SheetBodyProps {
  children: ReactNode;
}

export const SHEET_PADDING = space.xs;
const FADE = [`${colors.surface}00`, colors.surface, colors.surface];

/** Scrolls, and fades out at its foot while there is more below. */
const SheetBody = ({children}: SheetBodyProps) => {
  const {Gradient} = useStores().device;
  const [hasMore, setHasMore] = useState(false);
  const heights = useRef({content: 0, frame: Infinity, scrolled: 0});
  const measure = (changes: Partial<typeof heights.current>) => {
    const {content, frame, scrolled} = Object.assign(heights.current, changes);
    setHasMore(content - frame - scrolled > space.md);
  };
  return (
    <View style={common.fill}>
      <ScrollArea
        testID="sheet-body"
        alwaysBounceVertical={false}
        persistentScrollbar
        scrollEventThrottle={50}
        onLayout={event => measure({frame: event.nativeEvent.layout.height})}
        onContentSizeChange={(_, content) => measure({content})}
        onScroll={event =>
          measure({scrolled: event.nativeEvent.contentOffset.y})
        }
        contentContainerStyle={styles.body}>
        {children}
      </ScrollArea>
      {hasMore && (
        <View testID="sheet-more" style={styles.more}>
          <Gradient colors={FADE} />
          <Icon name="chevron-down" size={20} color={colors.accent} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  body: {paddingHorizontal: SHEET_PADDING, paddingBottom: SHEET_PADDING},
  more: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
    height: 32,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});

export default SheetBody;
