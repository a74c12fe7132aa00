import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, space} from '../../theme';

const Loading = () => (
  <ActivityIndicator
    aria-label="Loading"
    size="large"
    color={colors.accent}
    style={styles.loading}
  />
);

const styles = StyleSheet.create({
  loading: {flexGrow: 1, padding: space.lg},
});

export default Loading;
