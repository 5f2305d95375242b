import {validatePhoneOrEmail} from '../../utils/validation';
import TextField from './TextField';

/** Edits `identifier`: the phone number or e-mail address that a person signs in with. */
const IdentifierField = props => (
  <TextField
    name="identifier"
    label="Phone or e-mail"
    inputMode="email"
    autoCapitalize="none"
    autoComplete="username"
    autoCorrect={false}
    isRequired
    validate={validatePhoneOrEmail}
    {...props}
  />
);

export default IdentifierField;
