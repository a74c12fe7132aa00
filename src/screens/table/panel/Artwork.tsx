import {StyleSheet, View} from 'react-native';
import {useStores} from '../../../state/hooks';
import {artShade, common, radius} from '../../../theme';

interface ArtworkProps {
  uri: string;
  color: string;
  onError: () => void;
}

/** The art crop under a shade, ringed in the colour that marks this player's damage elsewhere. */
const Artwork = ({uri, color, onError}: ArtworkProps) => {
  const {CachedImage, Gradient} = useStores().device;
  return (
    <View aria-hidden style={[common.overlay, styles.artwork]}>
      <CachedImage uri={uri} fit="cover" onError={onError} />
      <Gradient colors={artShade} />
      <View style={[common.overlay, styles.ring, {borderColor: color}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  artwork: {borderRadius: radius.panel, overflow: 'hidden'},
  ring: {borderWidth: 4, borderRadius: radius.panel},
});

export default Artwork;
