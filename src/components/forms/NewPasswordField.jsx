import PasswordField from './PasswordField';

const MIN_PASSWORD_LENGTH = 8;
const LENGTH_MESSAGE = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;

const validateLength = text => (text.length < MIN_PASSWORD_LENGTH ? LENGTH_MESSAGE : undefined);

const NewPasswordField = props => (
  <PasswordField
    name="password"
    label="New password"
    hint={LENGTH_MESSAGE}
    autoComplete="new-password"
    validate={validateLength}
    {...props}
  />
);

export default NewPasswordField;
