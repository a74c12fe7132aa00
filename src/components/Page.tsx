import type {ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../theme';

interface PageProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scrolling column of groups. */
const Page = ({ref, children}: PageProps) => (
  <ScrollView
    ref={ref}
    automaticallyAdjustKeyboardInsets
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.page}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  page: {flexGrow: 1, padding: space.lg, gap: space.xl},
});

export default Page;
