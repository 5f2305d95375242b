import {useCallback, useContext, useEffect, useRef, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, spacing, typography} from '../../theme';
import {MAX_LENGTHS} from '../../utils/validation';
import Text from '../Text';
import FieldFrame from './FieldFrame';
import {FormInputsContext, focusNextInput} from './focusChain';
import {useField, useIsCollapsed} from './useField';

const LABEL_AREA_HEIGHT = typography.caption.lineHeight + spacing.sm;

/**
 * Text past `maxLength` gets an error instead of being cut, so a paste loses nothing. `mask` formats
 * the text up to the first edit, and not up to focus, where a change of text would clear the selection.
 */
const TextField = ({
  name,
  label,
  hint,
  isRequired,
  validate,
  maxLength = MAX_LENGTHS.name,
  prefix,
  suffix,
  accessory,
  multiline,
  mask,
  ...inputProps
}) => {
  const validateText = (text, formValues) =>
    text.trim().length > maxLength
      ? `Use at most ${maxLength} characters.`
      : validate?.(text, formValues);
  const field = useField({name, isRequired, validate: validateText});
  const inputs = useContext(FormInputsContext);
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const isCollapsed = useIsCollapsed();
  const registerInput = field.ref;
  const storedText = field.value ?? '';
  const displayedText = mask && !isEditing ? mask.formatText(String(storedText)) : storedText;

  const handleChangeText = text => {
    setIsEditing(true);
    field.onChange(displayedText === storedText ? text : mask.parseEdit(text, displayedText));
  };
  const handleBlur = () => {
    setIsFocused(false);
    setIsEditing(false);
  };

  // A focused input that unmounts emits no blur event.
  useEffect(() => {
    if (isCollapsed) {
      handleBlur();
    }
  }, [isCollapsed]);

  const attachInput = useCallback(
    input => {
      inputs.delete(inputRef.current);
      inputRef.current = input;
      if (input) {
        inputs.add(input);
        registerInput(input);
      }
    },
    [inputs, registerInput],
  );

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={field.error}
      isFocused={isFocused}
      accessory={accessory}>
      <View style={styles.row}>
        {prefix ? <Text variant="strong">{prefix}</Text> : null}
        <TextInput
          ref={attachInput}
          aria-label={label}
          aria-invalid={Boolean(field.error)}
          value={displayedText}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          multiline={multiline}
          enterKeyHint={multiline ? 'enter' : 'next'}
          submitBehavior={multiline ? 'newline' : 'submit'}
          onSubmitEditing={multiline ? undefined : () => focusNextInput(inputs, inputRef.current)}
          placeholderTextColor={colors.placeholder}
          style={[styles.input, !field.value && typography.body, multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix ? <Text color="secondaryText">{suffix}</Text> : null}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: 2},
  // The input extends over the label, so that the whole box is its touch target.
  input: {
    ...typography.strong,
    color: colors.text,
    flex: 1,
    marginBottom: -spacing.sm,
    marginTop: -LABEL_AREA_HEIGHT,
    minWidth: 0,
    paddingBottom: spacing.sm,
    paddingHorizontal: 0,
    paddingTop: LABEL_AREA_HEIGHT,
  },
  multiline: {minHeight: 94, textAlignVertical: 'top'},
});

export default TextField;
