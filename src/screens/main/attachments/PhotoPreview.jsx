import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import ErrorState from '../../../components/ErrorState';
import {useFileUri} from '../../../hooks/useFileUri';
import {colors, radii} from '../../../theme';

const PhotoPreview = ({file}) => {
  const {uri, error, retryLoad} = useFileUri(file);
  return error ? (
    <ErrorState error={error} message="The photo is not on this phone yet." onRetry={retryLoad} />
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
