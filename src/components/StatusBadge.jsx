import mapValues from 'lodash/mapValues';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, tones} from '../theme';
import Icon from './Icon';
import Text from './Text';

/** `tone` is a key of `tones`. */
const StatusBadge = ({label, tone = 'neutral', icon}) => {
  if (!icon) {
    return (
      <Text
        variant="badge"
        numberOfLines={1}
        style={[styles.pill, tintStyles[tone], labelStyles[tone]]}>
        {label}
      </Text>
    );
  }
  return (
    <View style={[styles.pill, styles.row, tintStyles[tone]]}>
      <Icon name={icon} size={15} color={tones[tone].color} />
      {label ? (
        <Text variant="badge" numberOfLines={1} style={[styles.label, labelStyles[tone]]}>
          {label}
        </Text>
      ) : null}
    </View>
  );
};

const tintStyles = StyleSheet.create(mapValues(tones, ({backgroundColor}) => ({backgroundColor})));

const labelStyles = StyleSheet.create(mapValues(tones, ({color}) => ({color})));

const styles = StyleSheet.create({
  pill: {
    borderRadius: radii.pill,
    flexShrink: 0,
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.xs},
  label: {flexShrink: 1},
});

export default memo(StatusBadge);
