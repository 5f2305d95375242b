import {StyleSheet} from 'react-native';
import {useBreakpoint} from '../hooks/useBreakpoint';
import {spacing, surfaces} from '../theme';
import IconBox from './IconBox';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** A dashboard figure inside a `<Grid>`: two to a row on a phone, four on a tablet. */
const MetricCard = ({label, value, detail, icon, tone, onPress}) => {
  const {isTablet} = useBreakpoint();
  return (
    <Touchable onPress={onPress} style={[styles.card, isTablet && styles.tabletCard]}>
      <Stack isRow gap="xs" style={styles.heading}>
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
        <IconBox name={icon} tone={tone} size={26} />
      </Stack>
      <Text variant="title">{value}</Text>
      <Text variant="caption">{detail}</Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    ...surfaces.card,
    flexBasis: '40%',
    flexGrow: 1,
    gap: 2,
    padding: spacing.md,
  },
  tabletCard: {flexBasis: '21%'},
  // Keeps the figures of a row level when one label wraps.
  heading: {flexGrow: 1},
  label: {flex: 1},
});

export default MetricCard;
