import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import Icon from '../../components/Icon';
import {usePicture} from '../../components/usePicture';
import {useStores} from '../../state/hooks';
import {colors, common} from '../../theme';

interface CardPictureProps {
  uri?: string;
  style: StyleProp<ViewStyle>;
}

const CardPicture = ({uri, style}: CardPictureProps) => {
  const {CachedImage} = useStores().device;
  const picture = usePicture(uri);
  return (
    <View aria-hidden style={[common.centre, styles.picture, style]}>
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
    aspectRatio: 488 / 680,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});

export default CardPicture;
