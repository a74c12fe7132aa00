import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import {usePicture} from '../../hooks/usePicture';
import {useStores} from '../../state/hooks';
import {colors, common} from '../../theme';

interface CardPictureProps {
  uri?: string;
  width: number;
}

/** Worked out here, since on a phone `aspectRatio` takes no account of `maxWidth`. */
const cardShape = (width: number) => ({
  width,
  height: Math.round((width * 680) / 488),
  borderRadius: width / 22,
});

const CardPicture = ({uri, width}: CardPictureProps) => {
  const {CachedImage} = useStores().device;
  const picture = usePicture(uri);
  return (
    <View
      testID="card-picture"
      aria-hidden
      style={[common.centre, styles.picture, cardShape(width)]}>
      {picture ? (
        <CachedImage {...picture} fit="contain" />
      ) : (
        <Icon name="image-off-outline" color={colors.placeholder} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  picture: {
    alignSelf: 'center',
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});

export default CardPicture;
