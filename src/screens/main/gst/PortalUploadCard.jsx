import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import QueryErrorNotice from '../../../components/QueryErrorNotice';
import Skeleton from '../../../components/Skeleton';
import Text from '../../../components/Text';
import {useRecordOpener} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {useShare} from '../../../hooks/useShare';
import {selectIsWaitingToSync} from '../../../redux/selectors/queue';
import {buildPortalFile} from '../../../services/exports/portalFile';

const REFERENCE_LINK_TYPES = ['document_references', 'challan_references'];

const useProblemOpener = onEditReferences => {
  const navigation = useNavigation();
  const getRecordOpener = useRecordOpener();
  const canManageBranches = usePermission('branch.manage');

  return link => {
    if (REFERENCE_LINK_TYPES.includes(link?.ref_type)) {
      return onEditReferences;
    }
    if (link?.ref_type === 'branch' && canManageBranches) {
      return () => navigation.navigate('BranchForm', {branchId: link.id});
    }
    return getRecordOpener(link?.ref_type, link?.id);
  };
};

/** Shares the portal file of `record` that `request` returns, or lists what it still needs. */
const PortalUploadCard = ({record, request, instructions, onEditReferences}) => {
  const {shareFile} = useShare();
  const getOpener = useProblemOpener(onEditReferences);
  const isWaiting = useSelector(state => selectIsWaitingToSync(state, record.id));
  // The server ignores `revision`. It keeps the stored file of an earlier version from being shared.
  const query = {revision: record.revision};
  const {data, error, refetch} = useServerQuery(isWaiting ? null : {...request, query});
  const isLoading = !isWaiting && !data && !error;

  return (
    <Card title="1. Upload to the portal">
      <Text color="secondaryText">{instructions}</Text>
      {error && <QueryErrorNotice error={error} onRetry={refetch} />}
      {data?.problems.map(({message, link}, index) => (
        <Notice
          key={index}
          tone="warning"
          icon="alert-outline"
          message={message}
          onPress={getOpener(link)}
        />
      ))}
      {isWaiting && <Text variant="caption">The file is ready once this has synced.</Text>}
      {isLoading ? (
        <Skeleton rowCount={1} />
      ) : (
        <Button
          icon="code-json"
          label="Share JSON"
          disabled={!data?.file}
          onPress={() => shareFile(buildPortalFile(data.file))}
        />
      )}
    </Card>
  );
};

export default PortalUploadCard;
