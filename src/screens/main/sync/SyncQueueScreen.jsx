import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Notice from '../../../components/Notice';
import RecordList from '../../../components/RecordList';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import Stack from '../../../components/Stack';
import SyncBadge from '../../../components/SyncBadge';
import {
  selectBlockedOpIds,
  selectFailedOps,
  selectPendingOps,
} from '../../../redux/selectors/queue';
import {selectSync} from '../../../redux/selectors/session';
import {requestSync} from '../../../redux/thunks/queue';
import {isFailed} from '../../../services/sync/pendingOps';
import {formatTimeAgo} from '../../../utils/dates';
import CorruptOperationSheet from './CorruptOperationSheet';
import OperationCard from './OperationCard';
import {selectSyncProblems} from './syncProblems';

const renderProblem = ({tone, icon, title, advice}) => (
  <Notice key={icon} tone={tone} icon={icon} message={`${title}. ${advice}`} />
);

const SyncQueueScreen = () => {
  const dispatch = useDispatch();
  const {syncedAt} = useSelector(selectSync);
  const problems = useSelector(selectSyncProblems);
  const failedOps = useSelector(selectFailedOps);
  const waitingOps = useSelector(selectPendingOps).filter(operation => !isFailed(operation));
  const blockedIds = useSelector(selectBlockedOpIds);
  const [expandedId, setExpandedId] = useState(null);
  const [inspectedId, setInspectedId] = useState(null);
  const inspectedOperation = failedOps.find(({client_op_id}) => client_op_id === inspectedId);
  const rows = [...failedOps, ...waitingOps].map(operation => ({
    id: operation.client_op_id,
    operation,
  }));

  const renderRow = ({id, operation}) => {
    const card = (
      <OperationCard
        operation={operation}
        isBlocked={blockedIds.has(id)}
        isExpanded={id === expandedId}
        onToggle={() => setExpandedId(id === expandedId ? null : id)}
        onShowDetails={() => setInspectedId(id)}
      />
    );
    if (operation === failedOps[0]) {
      return <Section title="Needs your attention">{card}</Section>;
    }
    if (operation === waitingOps[0]) {
      return (
        <Section
          title="Saved on this phone"
          actionLabel="Sync now"
          onAction={() => dispatch(requestSync())}>
          {card}
        </Section>
      );
    }
    return card;
  };

  return (
    <Screen
      title="Sync queue"
      subtitle={`Last synced ${formatTimeAgo(syncedAt)}`}
      actions={<SyncBadge />}>
      <RecordList
        records={rows}
        renderRow={renderRow}
        hasSeparateCards
        header={problems.length > 0 && <Stack gap="sm">{problems.map(renderProblem)}</Stack>}
        empty={{
          icon: 'cloud-check-outline',
          title: 'Nothing is waiting',
          message: 'Every change from this phone has reached the server.',
        }}
      />
      {inspectedOperation && (
        <CorruptOperationSheet
          operation={inspectedOperation}
          onClose={() => setInspectedId(null)}
        />
      )}
    </Screen>
  );
};

export default SyncQueueScreen;
