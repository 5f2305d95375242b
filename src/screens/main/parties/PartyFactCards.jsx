import Card from '../../../components/Card';
import ContactButtons from '../../../components/ContactButtons';
import DetailLine from '../../../components/DetailLine';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import {STATE_NAMES} from '../../../utils/gstCodes';
import {GST_CATEGORY_LABELS} from '../../../utils/parties';
import {formatAddress, formatPhone, joinDetails} from '../../../utils/text';

const listContacts = ({phone, email, contacts}) =>
  phone || email ? [{name: 'Main contact', phone, email}, ...contacts] : contacts;

const PartyFactCards = ({party}) => {
  const contacts = listContacts(party);
  return (
    <>
      <Section title="Contacts">
        <RowGroup>
          {contacts.length === 0 && (
            <ListRow
              icon="account-outline"
              title="No contacts yet"
              subtitle="Edit the party to add a phone or e-mail."
            />
          )}
          {contacts.map((contact, index) => (
            <ListRow
              key={index}
              title={contact.name}
              subtitle={joinDetails(
                contact.designation,
                formatPhone(contact.phone) || contact.email,
              )}
              accessory={<ContactButtons {...contact} />}
            />
          ))}
        </RowGroup>
      </Section>
      <Card title="Details">
        <DetailLine label="GSTIN" value={party.gstin ?? 'Not given'} />
        <DetailLine label="GST category" value={GST_CATEGORY_LABELS[party.gst_category]} />
        <DetailLine label="PAN" value={party.pan} />
        <DetailLine label="State" value={STATE_NAMES[party.state_code]} />
        <DetailLine label="Billing address" value={formatAddress(party)} />
        {party.shipping_addresses.map((address, index) => (
          <DetailLine
            key={index}
            label={`Ship to ${address.label}`}
            value={formatAddress(address)}
          />
        ))}
        <DetailLine
          label="Reminders"
          value={joinDetails(party.sms_opt_in && 'SMS', party.email_opt_in && 'E-mail') || 'Off'}
        />
      </Card>
    </>
  );
};

export default PartyFactCards;
