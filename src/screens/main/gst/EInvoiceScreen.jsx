import {useState} from 'react';
import {useStore} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import Notice from '../../../components/Notice';
import QrCode from '../../../components/QrCode';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import {useAdapters} from '../../../hooks/useAdapters';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {updateDocumentReferences} from '../../../redux/operations/documents';
import {buildRequest} from '../../../services/api/requests';
import {ImportError} from '../../../services/imports/ImportError';
import {readEInvoiceReferences} from '../../../services/imports/eInvoiceResponse';
import {formatDate} from '../../../utils/dates';
import PortalFileScreen from './PortalFileScreen';

const ReplyCard = ({document}) => {
  const store = useStore();
  const {files} = useAdapters();
  const saveOperation = useSaveOperation();
  const [errorMessage, setErrorMessage] = useState(null);
  const {irn, irn_ack_number, irn_ack_date, signed_qr} = document;

  const handleImport = async () => {
    setErrorMessage(null);
    try {
      const file = await files.pickFile();
      if (file) {
        const references = await readEInvoiceReferences(file, files, document);
        const operation = updateDocumentReferences(store.getState(), document, references);
        await saveOperation(operation, 'IRN and QR code saved');
      }
    } catch (error) {
      setErrorMessage(
        error instanceof ImportError ? error.message : 'This file could not be opened.',
      );
    }
  };

  return (
    <Card
      title="2. Save the IRN and QR code"
      accessory={irn ? <StatusBadge label="Saved" tone="success" /> : null}>
      <Text color="secondaryText" selectable>
        {irn
          ? `IRN ${irn}`
          : 'Choose the signed JSON from the portal. Both are then printed on the document.'}
      </Text>
      <DetailLine label="Ack number" value={irn_ack_number} />
      <DetailLine label="Ack date" value={irn_ack_date && formatDate(irn_ack_date)} />
      {signed_qr ? <QrCode text={signed_qr} label="E-invoice QR code" /> : null}
      {errorMessage && <Notice tone="danger" icon="alert-circle-outline" message={errorMessage} />}
      <Button variant="secondary" label="Choose signed file" onPress={handleImport} />
    </Card>
  );
};

const EInvoiceScreen = () => (
  <PortalFileScreen
    title="E-invoice"
    instructions="Upload this file under bulk upload on the e-invoice portal."
    buildFileRequest={options =>
      buildRequest('GET', '/documents/{document_id}/e-invoice', options)
    }>
    {document => <ReplyCard document={document} />}
  </PortalFileScreen>
);

export default EInvoiceScreen;
