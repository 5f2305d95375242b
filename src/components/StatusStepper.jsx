import {StyleSheet, View} from 'react-native';
import {chartColors, colors, radii, spacing} from '../theme';
import Text from './Text';

/** A record's progress through `steps`, which are labels, in a screen's header. */
const StatusStepper = ({steps, currentIndex}) => (
  <View
    accessible
    role="group"
    aria-label={`Status: ${steps[currentIndex]}`}
    style={styles.stepper}>
    {steps.map((step, index) => (
      <View key={step} style={styles.step}>
        <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
        <Text variant="badge" color={index === currentIndex ? 'onDark' : 'onDarkSecondary'}>
          {step}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', gap: spacing.xs},
  step: {flexGrow: 1, flexShrink: 1, gap: 6},
  bar: {backgroundColor: colors.onDarkSurface, borderRadius: radii.pill, height: 5},
  reachedBar: {backgroundColor: chartColors.green},
});

export default StatusStepper;
