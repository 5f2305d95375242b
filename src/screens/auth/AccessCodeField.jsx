import TextField from '../../components/forms/TextField';
import {createPatternValidator} from '../../utils/validation';

const validateCode = createPatternValidator(
  /^([a-z\d][\s-]*){10}$/i,
  'The code has 10 letters and digits.',
);

/** Edits `code`: the invitation or password reset code that an admin hands over. */
const AccessCodeField = props => (
  <TextField
    name="code"
    label="Code from your admin"
    placeholder="XXXXX-XXXXX"
    autoCapitalize="characters"
    autoCorrect={false}
    isRequired
    validate={validateCode}
    {...props}
  />
);

export default AccessCodeField;
