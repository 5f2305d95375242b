import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Columns from '../../../components/Columns';
import FigureRow from '../../../components/FigureRow';
import IconBox from '../../../components/IconBox';
import ReasonSheet from '../../../components/ReasonSheet';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import Stack from '../../../components/Stack';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import {useBreakpoint} from '../../../hooks/useBreakpoint';
import {useConfirmedSave} from '../../../hooks/useConfirmedSave';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {selectUser} from '../../../redux/selectors/company';
import {isPending} from '../../../utils/hr';
import {joinDetails} from '../../../utils/text';

const STATUS_BADGES = {
  pending: {label: 'Waiting', tone: 'warning'},
  approved: {label: 'Approved', tone: 'success'},
  rejected: {label: 'Rejected', tone: 'danger'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};

/**
 * A leave request or a correction with its decisions. `operations` holds `approve()`,
 * `reject(reason)` and `cancel()`, which each return an operation.
 */
const RequestCard = ({
  request,
  icon,
  title,
  subtitle,
  figures,
  approvalMessage,
  operations,
  canDecide,
  canCancel,
}) => {
  const {isLargeText} = useBreakpoint();
  const saveOperation = useSaveOperation();
  const confirmAndSave = useConfirmedSave();
  const decider = useSelector(state => selectUser(state, request.decided_by_user_id));
  // An id, not a flag, because the list reuses this component for other requests.
  const [rejectedId, setRejectedId] = useState(null);
  const badge = STATUS_BADGES[request.status];
  const isDecidable = canDecide && isPending(request);
  const decision = joinDetails(
    decider && `${badge.label} by ${decider.name}`,
    request.decision_note,
  );

  const handleApprove = () =>
    confirmAndSave({
      title: 'Approve this request?',
      message: approvalMessage,
      confirmLabel: 'Yes, approve',
      buildOperation: operations.approve,
      successMessage: 'Request approved',
    });

  const handleCancel = () =>
    confirmAndSave({
      title: 'Cancel this request?',
      message: 'It will not count in attendance, and cannot be reopened.',
      confirmLabel: 'Cancel request',
      isDestructive: true,
      buildOperation: operations.cancel,
      successMessage: 'Request cancelled',
    });

  return (
    <Card>
      <Stack isRow>
        {!isLargeText && <IconBox name={icon} tone={badge.tone} />}
        <Stack isFlexible gap="none">
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        </Stack>
        <StatusBadge {...badge} />
      </Stack>
      <FigureRow figures={figures} />
      {request.reason ? <Text>{request.reason}</Text> : null}
      {decision ? <Text variant="caption">{decision}</Text> : null}
      <RecordSyncNotice recordId={request.id} />
      {isDecidable && (
        <Columns>
          <Button variant="secondary" label="Reject" onPress={() => setRejectedId(request.id)} />
          <Button label="Approve" onPress={handleApprove} />
        </Columns>
      )}
      {canCancel && !isDecidable && (
        <Button variant="secondary" label="Cancel request" onPress={handleCancel} />
      )}
      {rejectedId === request.id && (
        <ReasonSheet
          title="Reject this request?"
          message="The employee sees your reason."
          confirmLabel="Reject"
          isDestructive
          onConfirm={reason => saveOperation(operations.reject(reason), 'Request rejected')}
          onClose={() => setRejectedId(null)}
        />
      )}
    </Card>
  );
};

export default RequestCard;
