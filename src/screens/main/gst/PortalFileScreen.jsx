import {useNavigation, useRoute} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import FigureRow from '../../../components/FigureRow';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import Notice from '../../../components/Notice';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Text from '../../../components/Text';
import {useRecordOpener} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {useShare} from '../../../hooks/useShare';
import {selectIsWaitingToSync} from '../../../redux/selectors/queue';
import {buildPortalFile} from '../../../services/exports/portalFile';
import {formatDate} from '../../../utils/dates';
import {formatMoney} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {useDocument} from '../documents/detail/useDocument';

const useProblemOpener = () => {
  const navigation = useNavigation();
  const getRecordOpener = useRecordOpener();
  const canManageBranches = usePermission('branch.manage');

  return link => {
    if (link?.ref_type === 'document_references') {
      return () => navigation.navigate('DocumentReferences', {documentId: link.id});
    }
    if (link?.ref_type === 'branch' && canManageBranches) {
      return () => navigation.navigate('BranchForm', {branchId: link.id});
    }
    return getRecordOpener(link?.ref_type, link?.id);
  };
};

const UploadCard = ({document, request, instructions}) => {
  const {shareFile} = useShare();
  const getOpener = useProblemOpener();
  const isWaiting = useSelector(state => selectIsWaitingToSync(state, document.id));
  // The server ignores `revision`. It keeps the stored file of an earlier version from being shared.
  const query = {revision: document.revision};
  const {data, error, refetch} = useServerQuery(isWaiting ? null : {...request, query});

  return (
    <Card title="1. Upload to the portal">
      <Text color="secondaryText">{instructions}</Text>
      {error && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={error.message}
          onPress={refetch}
        />
      )}
      {data?.problems.map(({message, link}, index) => (
        <Notice
          key={index}
          tone="warning"
          icon="alert-outline"
          message={message}
          onPress={getOpener(link)}
        />
      ))}
      <Button
        icon="code-json"
        label="Share JSON"
        disabled={!data?.file}
        onPress={() => shareFile(buildPortalFile(data.file))}
      />
    </Card>
  );
};

/** Shares the route's document as a portal's JSON. `children(document)` shows the portal's reply. */
const PortalFileScreen = ({title, instructions, buildFileRequest, children}) => {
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
        <UploadCard
          document={document}
          request={buildFileRequest({params: {document_id: documentId}})}
          instructions={instructions}
        />
        {children(document)}
      </ScrollBody>
    </Screen>
  );
};

export default PortalFileScreen;
