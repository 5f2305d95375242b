import {formatPhone, joinDetails} from '../../utils/text';
import ContactButtons from '../ContactButtons';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Section from '../Section';

const listContacts = ({contact_name, phone, email, contacts}) =>
  contact_name || phone || email
    ? [{name: contact_name || 'Main contact', phone, email}, ...contacts]
    : contacts;

/** `record` is a party or a lead, and `noun` says which. */
const ContactsSection = ({record, noun}) => {
  const contacts = listContacts(record);
  return (
    <Section title="Contacts">
      <RowGroup>
        {contacts.length === 0 && (
          <ListRow
            icon="account-outline"
            title="No contacts yet"
            subtitle={`Edit the ${noun} to add a phone or e-mail.`}
          />
        )}
        {contacts.map((contact, index) => (
          <ListRow
            key={index}
            title={contact.name}
            subtitle={joinDetails(contact.designation, formatPhone(contact.phone) || contact.email)}
            accessory={<ContactButtons {...contact} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default ContactsSection;
