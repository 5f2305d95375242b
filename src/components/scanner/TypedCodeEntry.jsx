import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useAdapters} from '../../hooks/useAdapters';
import {colors, radii, sizes, spacing, typography} from '../../theme';
import Button from '../Button';
import Stack from '../Stack';
import Text from '../Text';
import Touchable from '../Touchable';

const HINTS = {
  granted: 'Type the barcode or SKU.',
  pending: 'Allow the camera to scan, or type the barcode.',
  denied: 'The camera is turned off for Dhuri, so type the barcode.',
  unavailable: 'The camera is not available, so type the barcode.',
};

/** Also receives a hardware scanner, which types a code and presses Enter. */
const TypedCodeEntry = ({label = 'Barcode or SKU', cameraStatus, onCode}) => {
  const {device} = useAdapters();
  const [code, setCode] = useState('');

  const handleSubmit = () => {
    if (code.trim()) {
      onCode(code.trim());
      setCode('');
    }
  };

  return (
    <Stack style={styles.entry}>
      <Text color="onDarkSecondary">{HINTS[cameraStatus]}</Text>
      <Stack isRow>
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.onDarkSecondary}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={handleSubmit}
          submitBehavior="submit"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        <Button variant="secondary" label="Find" onPress={handleSubmit} />
      </Stack>
      {cameraStatus === 'denied' && (
        <Touchable onPress={device.openSettings} style={styles.settingsLink}>
          <Text variant="label" color="onDarkPositive">
            Allow the camera in Settings
          </Text>
        </Touchable>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  entry: {maxWidth: 480, paddingHorizontal: spacing.lg, width: '100%'},
  input: {
    ...typography.strong,
    backgroundColor: colors.onDarkSurface,
    borderRadius: radii.field,
    color: colors.onDark,
    flex: 1,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    paddingHorizontal: spacing.lg,
  },
  settingsLink: {justifyContent: 'center', marginTop: -spacing.sm, minHeight: sizes.touchTarget},
});

export default TypedCodeEntry;
