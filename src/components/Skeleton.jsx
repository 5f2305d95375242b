import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../theme';
import RowGroup from './RowGroup';
import Stack from './Stack';

/** Placeholder rows for a first load. */
const Skeleton = ({rowCount = 6}) => (
  <View role="progressbar" aria-label="Loading">
    <RowGroup>
      {Array.from({length: rowCount}, (_, index) => (
        <Stack key={index} isRow style={styles.row}>
          <View style={styles.icon} />
          <Stack isFlexible gap="sm">
            <View style={[styles.bar, styles.title]} />
            <View style={[styles.bar, styles.subtitle]} />
          </Stack>
        </Stack>
      ))}
    </RowGroup>
  </View>
);

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  icon: {backgroundColor: colors.divider, borderRadius: radii.field, height: 40, width: 40},
  bar: {backgroundColor: colors.divider, borderRadius: radii.pill, height: 11},
  title: {width: '65%'},
  subtitle: {width: '40%'},
});

export default Skeleton;
