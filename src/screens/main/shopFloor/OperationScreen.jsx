import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import ListRow from '../../../components/ListRow';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import Notice from '../../../components/Notice';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Section from '../../../components/Section';
import StatusBadge from '../../../components/StatusBadge';
import WorkOrderRow from '../../../components/records/WorkOrderRow';
import {useRecordOpener} from '../../../hooks/useMenu';
import {selectUser} from '../../../redux/selectors/company';
import {selectOperationEntries, selectWorkplaceName} from '../../../redux/selectors/shopFloor';
import {formatDuration, formatTimestamp} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {OPERATION_STATUS_BADGES, describeCounts} from '../../../utils/workOrders';
import WorkOrderLoader from '../production/WorkOrderLoader';
import OperationControls from './OperationControls';
import OperationProgress from './OperationProgress';

const EntryRow = ({entry}) => {
  const user = useSelector(state => selectUser(state, entry.user_id));
  return entry.ended_at ? (
    <ListRow
      icon="timer-outline"
      iconTone="info"
      title={joinDetails(`Ran ${formatDuration(entry.minutes)}`, entry.pause_reason)}
      subtitle={joinDetails(formatTimestamp(entry.started_at), user?.name)}
    />
  ) : (
    <ListRow
      icon="counter"
      iconTone="success"
      title={describeCounts(entry)}
      subtitle={joinDetails(formatTimestamp(entry.at), user?.name)}
    />
  );
};

const OperationDetail = ({order, operation}) => {
  const openOrder = useRecordOpener()('work_order', order.id);
  const workplaceName = useSelector(state => selectWorkplaceName(state, operation));
  const entries = useSelector(state => selectOperationEntries(state, operation.id));
  const operator = useSelector(state => selectUser(state, operation.operator_id));
  const badge = OPERATION_STATUS_BADGES[operation.status];
  const {scheduled_start, status_changed_at} = operation;

  return (
    <Screen
      title={operation.process}
      subtitle={joinDetails(
        `Step ${operation.position + 1} of ${order.operations.length}`,
        workplaceName,
      )}
      actions={<StatusBadge {...badge} />}>
      <ScrollBody>
        <RecordSyncNotice recordId={order.id} />
        <RowGroup>
          <WorkOrderRow order={order} onPress={openOrder} />
        </RowGroup>
        <Card>
          <OperationProgress order={order} operation={operation} />
          <DetailLine
            label="Scheduled"
            value={scheduled_start && formatTimestamp(scheduled_start)}
          />
          <DetailLine
            label={operation.status === 'running' ? 'Running since' : badge.label}
            value={status_changed_at && formatTimestamp(status_changed_at)}
          />
          <DetailLine label="Operator" value={operator?.name} />
          <OperationControls order={order} operation={operation} />
        </Card>
        {order.status === 'planned' && (
          <Notice icon="information-outline" message="Work can start once the order is released." />
        )}
        {entries.length > 0 && (
          <Section title="Log">
            <RowGroup>
              {entries.map(entry => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
};

const OperationScreen = ({route}) => (
  <WorkOrderLoader title="Operation" route={route}>
    {order => {
      const operation = order.operations.find(({id}) => id === route.params.operationId);
      return operation ? (
        <OperationDetail order={order} operation={operation} />
      ) : (
        <MissingRecordScreen title="Operation" recordId={order.id} />
      );
    }}
  </WorkOrderLoader>
);

export default OperationScreen;
