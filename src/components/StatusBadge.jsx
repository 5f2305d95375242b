import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, tones} from '../theme';
import Icon from './Icon';
import Text from './Text';

/** `tone` is a key of `tones`. */
const StatusBadge = ({label, tone = 'neutral', icon}) => {
  const {color, backgroundColor} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor}]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      {label ? (
        <Text variant="badge" numberOfLines={1} style={[styles.label, {color}]}>
          {label}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  label: {flexShrink: 1},
});

export default memo(StatusBadge);
