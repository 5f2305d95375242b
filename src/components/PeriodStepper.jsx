import {StyleSheet} from 'react-native';
import IconButton from './IconButton';
import Stack from './Stack';
import Text from './Text';
import {colors, radii} from '../theme';

/** Steps a screen's header through days, weeks or months. `onStep` receives -1 or 1. */
const PeriodStepper = ({label, unit, onStep, hasNext = true}) => (
  <Stack isRow gap="none" style={styles.stepper}>
    <IconButton
      icon="chevron-left"
      label={`Previous ${unit}`}
      color="onDark"
      onPress={() => onStep(-1)}
    />
    <Text variant="strong" color="onDark" align="center" style={styles.label}>
      {label}
    </Text>
    <IconButton
      icon="chevron-right"
      label={`Next ${unit}`}
      color={hasNext ? 'onDark' : 'onDarkSurface'}
      onPress={hasNext ? () => onStep(1) : undefined}
    />
  </Stack>
);

const styles = StyleSheet.create({
  stepper: {backgroundColor: colors.onDarkSurface, borderRadius: radii.field},
  label: {flex: 1},
});

export default PeriodStepper;
