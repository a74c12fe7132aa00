import type {ReactNode, Ref} from 'react';
import {StyleSheet} from 'react-native';
import type {ScrollView} from 'react-native';
import {space} from '../../theme';
import ScrollArea from '../../touch/ScrollArea';

interface PageProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scrolling column of groups. */
const Page = ({ref, children}: PageProps) => (
  <ScrollArea
    ref={ref}
    automaticallyAdjustKeyboardInsets
    contentContainerStyle={styles.page}>
    {children}
  </ScrollArea>
);

const styles = StyleSheet.create({
  page: {flexGrow: 1, padding: space.lg, gap: space.xl},
});

export default Page;
