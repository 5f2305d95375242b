import {Image, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Icon from '../../../components/Icon';
import StatusBadge from '../../../components/StatusBadge';
import Touchable from '../../../components/Touchable';
import {useFileUri} from '../../../hooks/useFileUri';
import {selectIsWaitingToSync} from '../../../redux/selectors/queue';
import {colors, spacing, surfaces} from '../../../theme';

const PhotoThumbnail = ({file, onPress}) => {
  const {uri, error} = useFileUri(file);
  const isWaiting = useSelector(state => selectIsWaitingToSync(state, file.id));
  return (
    <Touchable aria-label={file.name} onPress={onPress} style={styles.thumbnail}>
      <Icon name={error ? 'cloud-off-outline' : 'image-outline'} color={colors.secondaryText} />
      {uri && <Image source={{uri}} style={StyleSheet.absoluteFill} />}
      {isWaiting && (
        <View style={styles.badge}>
          <StatusBadge label="Waiting" tone="info" />
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  badge: {bottom: spacing.sm, position: 'absolute'},
  thumbnail: {
    ...surfaces.card,
    alignItems: 'center',
    height: 100,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 100,
  },
});

export default PhotoThumbnail;
