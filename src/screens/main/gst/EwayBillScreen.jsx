import {buildRequest} from '../../../services/api/requests';
import EwayBillNumberCard, {EWAY_BILL_INSTRUCTIONS} from './EwayBillNumberCard';
import PortalFileScreen from './PortalFileScreen';

const EwayBillScreen = ({navigation}) => (
  <PortalFileScreen
    title="E-way bill"
    instructions={EWAY_BILL_INSTRUCTIONS}
    buildFileRequest={options =>
      buildRequest('GET', '/documents/{document_id}/eway-bill', options)
    }>
    {document => (
      <EwayBillNumberCard
        record={document}
        vehicleNumber={document.transport?.vehicle_number}
        onEdit={() => navigation.navigate('DocumentReferences', {documentId: document.id})}
      />
    )}
  </PortalFileScreen>
);

export default EwayBillScreen;
