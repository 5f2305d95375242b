import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import {formatDate} from '../../../utils/dates';

export const EWAY_BILL_INSTRUCTIONS =
  'Upload this file under bulk generation on the e-way bill portal.';

/** `record` is a document or a job work challan. */
const EwayBillNumberCard = ({
  record: {eway_bill_number, eway_bill_date},
  vehicleNumber,
  onEdit,
}) => (
  <Card
    title="2. Save its number"
    accessory={eway_bill_number ? <StatusBadge label="Saved" tone="success" /> : null}>
    <Text color="secondaryText">The number is printed on the document.</Text>
    <DetailLine label="Vehicle" value={vehicleNumber} />
    <DetailLine label="Number" value={eway_bill_number} />
    <DetailLine label="Generated on" value={eway_bill_date && formatDate(eway_bill_date)} />
    <Button variant="secondary" label="Edit transport and number" onPress={onEdit} />
  </Card>
);

export default EwayBillNumberCard;
