import {useNavigation, useRoute} from '@react-navigation/native';
import FigureRow from '../../../components/FigureRow';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import {formatDate} from '../../../utils/dates';
import {formatMoney} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {useDocument} from '../documents/detail/useDocument';
import PortalUploadCard from './PortalUploadCard';

/** Shares the route's document as a portal's JSON. `children(document)` shows the portal's reply. */
const PortalFileScreen = ({title, instructions, buildFileRequest, children}) => {
  const navigation = useNavigation();
  const {documentId} = useRoute().params;
  const {document, status} = useDocument(documentId);

  if (!document) {
    return <MissingRecordScreen title={title} recordId={documentId} status={status} />;
  }
  const figures = [
    {label: 'Value', value: formatMoney(document.total)},
    {label: 'Date', value: formatDate(document.date)},
  ];

  return (
    <Screen
      title={title}
      subtitle={joinDetails(document.number, document.party_name)}
      header={<FigureRow isOnDark figures={figures} />}>
      <ScrollBody>
        <RecordSyncNotice recordId={documentId} />
        <PortalUploadCard
          record={document}
          request={buildFileRequest({params: {document_id: documentId}})}
          instructions={instructions}
          onEditReferences={() => navigation.navigate('DocumentReferences', {documentId})}
        />
        {children(document)}
      </ScrollBody>
    </Screen>
  );
};

export default PortalFileScreen;
