import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import ContactsSection from '../../../components/records/ContactsSection';
import {STATE_NAMES} from '../../../utils/gstCodes';
import {GST_CATEGORY_LABELS} from '../../../utils/parties';
import {formatAddress, joinDetails} from '../../../utils/text';

const PartyFactCards = ({party}) => (
  <>
    <ContactsSection record={party} noun="party" />
    <Card title="Details">
      <DetailLine label="GSTIN" value={party.gstin ?? 'Not given'} />
      <DetailLine label="GST category" value={GST_CATEGORY_LABELS[party.gst_category]} />
      <DetailLine label="PAN" value={party.pan} />
      <DetailLine label="State" value={STATE_NAMES[party.state_code]} />
      <DetailLine label="Billing address" value={formatAddress(party)} />
      {party.shipping_addresses.map((address, index) => (
        <DetailLine key={index} label={`Ship to ${address.label}`} value={formatAddress(address)} />
      ))}
      <DetailLine
        label="Reminders"
        value={joinDetails(party.sms_opt_in && 'SMS', party.email_opt_in && 'E-mail') || 'Off'}
      />
    </Card>
  </>
);

export default PartyFactCards;
