import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import {buildRequest} from '../../../services/api/requests';
import {formatDate} from '../../../utils/dates';
import PortalFileScreen from './PortalFileScreen';

const EwayBillScreen = ({navigation}) => (
  <PortalFileScreen
    title="E-way bill"
    instructions="Upload this file under bulk generation on the e-way bill portal."
    buildFileRequest={options =>
      buildRequest('GET', '/documents/{document_id}/eway-bill', options)
    }>
    {({id, transport, eway_bill_number, eway_bill_date}) => (
      <Card
        title="2. Save its number"
        accessory={eway_bill_number ? <StatusBadge label="Saved" tone="success" /> : null}>
        <Text color="secondaryText">The number is printed on the document.</Text>
        <DetailLine label="Vehicle" value={transport?.vehicle_number} />
        <DetailLine label="Number" value={eway_bill_number} />
        <DetailLine label="Generated on" value={eway_bill_date && formatDate(eway_bill_date)} />
        <Button
          variant="secondary"
          label="Edit transport and number"
          onPress={() => navigation.navigate('DocumentReferences', {documentId: id})}
        />
      </Card>
    )}
  </PortalFileScreen>
);

export default EwayBillScreen;
