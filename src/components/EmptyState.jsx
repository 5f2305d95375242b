import {StyleSheet, View} from 'react-native';
import {spacing, surfaces} from '../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

const EmptyState = ({icon, title, message, actionLabel, actionIcon, onAction}) => (
  <View style={styles.container}>
    <View style={styles.iconTile}>
      <Icon name={icon} size={44} />
    </View>
    <Text variant="title" align="center" role="heading">
      {title}
    </Text>
    <Text color="secondaryText" align="center" style={styles.message}>
      {message}
    </Text>
    {onAction && (
      <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  iconTile: {
    ...surfaces.card,
    alignItems: 'center',
    borderRadius: 30,
    height: 100,
    justifyContent: 'center',
    marginBottom: spacing.lg,
    width: 100,
  },
  message: {maxWidth: 480},
  action: {marginTop: spacing.lg, paddingHorizontal: spacing.xl},
});

export default EmptyState;
