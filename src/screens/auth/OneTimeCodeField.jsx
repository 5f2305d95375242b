import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import TextField from '../../components/forms/TextField';
import {requestOneTimeCode} from '../../redux/thunks/session';
import {showErrorToast, showSuccessToast} from '../../services/toasts';
import {spacing} from '../../theme';
import {createPatternValidator} from '../../utils/validation';

const validateCode = createPatternValidator(/^(\d\s*){6}$/, 'The code has 6 digits.');

/** Edits `code`, and can send a new one to `identifier` with the thunk `requestCode`. */
const OneTimeCodeField = ({identifier, requestCode = requestOneTimeCode, ...props}) => {
  const dispatch = useDispatch();

  const handleResend = () =>
    dispatch(requestCode(identifier)).then(
      () => showSuccessToast('A new code is on its way'),
      error => showErrorToast(error.message),
    );

  return (
    <TextField
      name="code"
      label="One-time code"
      hint="It has 6 digits, and is valid for 10 minutes."
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      isRequired
      validate={validateCode}
      accessory={
        <Button variant="plain" label="Resend" onPress={handleResend} style={styles.resendButton} />
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  resendButton: {marginRight: -spacing.md},
});

export default OneTimeCodeField;
