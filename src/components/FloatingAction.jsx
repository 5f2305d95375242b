import {StyleSheet, View} from 'react-native';
import {radii, spacing, surfaces} from '../theme';
import Button from './Button';
import {memoizePressable} from './memoizePressable';

const FloatingAction = ({label, icon = 'plus', onPress}) => (
  <View style={styles.anchor}>
    <Button label={label} icon={icon} onPress={onPress} style={styles.button} />
  </View>
);

const styles = StyleSheet.create({
  anchor: {
    ...surfaces.floating,
    borderRadius: radii.pill,
    bottom: spacing.lg,
    position: 'absolute',
    right: spacing.lg,
  },
  button: {minHeight: 52, paddingHorizontal: 20},
});

export default memoizePressable(FloatingAction);
