import Columns from '../Columns';
import ContactFields from './ContactFields';
import RepeatedFields from './RepeatedFields';
import TextField from './TextField';

const NEW_CONTACT = {name: '', designation: '', phone: '', email: ''};

const renderContactFields = namePrefix => (
  <>
    <Columns>
      <TextField
        name={`${namePrefix}name`}
        label="Contact name"
        autoCapitalize="words"
        isRequired
      />
      <TextField name={`${namePrefix}designation`} label="Designation" />
    </Columns>
    <ContactFields namePrefix={namePrefix} />
  </>
);

/** Edits the `contacts` of a party or a lead. */
const ContactListFields = () => (
  <RepeatedFields
    name="contacts"
    entryLabel="Contact"
    addLabel="Add a contact"
    newEntry={NEW_CONTACT}>
    {renderContactFields}
  </RepeatedFields>
);

export default ContactListFields;
