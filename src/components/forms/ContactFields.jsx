import {validateEmail, validatePhone} from '../../utils/validation';
import TextField from './TextField';

/** Edits `phone` and `email`, optionally under a path such as "contacts.0.". */
const ContactFields = ({namePrefix = ''}) => (
  <>
    <TextField name={`${namePrefix}phone`} label="Phone" inputMode="tel" validate={validatePhone} />
    <TextField
      name={`${namePrefix}email`}
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      validate={validateEmail}
    />
  </>
);

export default ContactFields;
