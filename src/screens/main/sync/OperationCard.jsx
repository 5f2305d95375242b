import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import {selectIsOffline} from '../../../redux/selectors/session';
import {isCorrupt} from '../../../services/sync/parseStoredOperation';
import {OperationState, isFailed} from '../../../services/sync/pendingOps';
import {spacing, surfaces} from '../../../theme';
import {formatTimestamp} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {useOperationActions} from './useOperationActions';

const getWaitingBadge = (operation, {isBlocked, isOffline}) => {
  if (operation.state === OperationState.SENDING && !isOffline) {
    return {label: 'Sending', tone: 'info'};
  }
  return isBlocked ? {label: 'On hold', tone: 'warning'} : {label: 'Waiting'};
};

const describeError = ({message, field_errors}) =>
  [...new Set([message, ...Object.values(field_errors)])].join(' ');

/** A failed operation always shows its actions. An unsent one shows them when `isExpanded`. */
const OperationCard = ({operation, isBlocked, isExpanded, onToggle, onShowDetails}) => {
  const {handleDiscard, handleEdit, handleRetry, handleFallback} = useOperationActions(operation);
  const {summary, error, editor, fallback} = operation;
  const isOffline = useSelector(selectIsOffline);
  const hasFailed = isFailed(operation);
  const isUnsent = operation.state === OperationState.QUEUED;
  const isSent = operation.state === OperationState.SENDING;

  return (
    <View style={surfaces.card}>
      <ListRow
        title={summary.title}
        subtitle={joinDetails(summary.detail, formatTimestamp(operation.created_at))}
        icon={summary.icon}
        iconTone={hasFailed ? 'danger' : 'neutral'}
        badge={hasFailed ? undefined : getWaitingBadge(operation, {isBlocked, isOffline})}
        onPress={hasFailed ? undefined : onToggle}
      />
      {isSent && isExpanded && (
        <View style={styles.actions}>
          <Notice
            tone="info"
            message="This may have reached the server already, so it cannot be edited or discarded here."
          />
        </View>
      )}
      {(hasFailed || (isUnsent && isExpanded)) && (
        <Stack style={styles.actions}>
          {hasFailed && <Notice tone="danger" message={describeError(error)} />}
          {isUnsent && isBlocked && (
            <Notice tone="warning" message="This waits for a failed change that it depends on." />
          )}
          <Columns gap="sm">
            <Button variant="secondary" label="Discard" onPress={handleDiscard} />
            {editor && <Button variant="secondary" label="Edit" onPress={handleEdit} />}
            {hasFailed && !isCorrupt(operation) && <Button label="Retry" onPress={handleRetry} />}
            {isCorrupt(operation) && <Button label="Details" onPress={onShowDetails} />}
          </Columns>
          {hasFailed && fallback && (
            <Button variant="secondary" label={fallback.label} onPress={handleFallback} />
          )}
        </Stack>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {padding: spacing.lg, paddingTop: 0},
});

export default OperationCard;
