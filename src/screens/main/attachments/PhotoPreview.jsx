import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import EmptyState from '../../../components/EmptyState';
import {useFileUri} from '../../../hooks/useFileUri';
import {colors, radii} from '../../../theme';

const PhotoPreview = ({file}) => {
  const {uri, hasFailed, retryLoad} = useFileUri(file);
  return hasFailed ? (
    <EmptyState
      icon="cloud-off-outline"
      title="Not on this phone"
      message="The photo could not be downloaded. Check your connection."
      actionLabel="Try again"
      onAction={retryLoad}
    />
  ) : (
    <View style={styles.frame}>
      {uri ? (
        <Image
          aria-label={file.name}
          source={{uri}}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ActivityIndicator aria-label="Loading" color={colors.onDark} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    backgroundColor: colors.viewfinder,
    borderRadius: radii.card,
    height: 360,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

export default PhotoPreview;
