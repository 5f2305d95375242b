import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector, useStore} from 'react-redux';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import {useConfirm} from '../../../hooks/useConfirm';
import {usePermission} from '../../../hooks/usePermission';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {
  finishOperation,
  pauseOperation,
  recordOperationCount,
  startOperation,
} from '../../../redux/operations/shopFloor';
import {selectOpenBreakdownsByMachineId} from '../../../redux/selectors/machines';
import {selectAccess} from '../../../redux/selectors/session';
import {selectStartWarning} from '../../../redux/selectors/shopFloor';
import {spacing} from '../../../theme';
import {getCurrentTimestamp} from '../../../utils/clock';
import {BREAKDOWN_REASON, isOrderActive} from '../../../utils/workOrders';
import CountSheet from './CountSheet';
import PauseSheet from './PauseSheet';

const START_LABELS = {pending: 'Start', paused: 'Resume', finished: 'Start again'};

const LargeButton = props => <Button style={styles.button} {...props} />;

const OperationControls = ({order, operation}) => {
  const navigation = useNavigation();
  const store = useStore();
  const confirm = useConfirm();
  const saveOperation = useSaveOperation();
  const userId = useSelector(selectAccess).user_id;
  const canOperate = usePermission('shop_floor.operate');
  const canReportBreakdown = usePermission('maintenance.record') && Boolean(operation.machine_id);
  const [openSheet, setOpenSheet] = useState(null);
  const {status, process, machine_id} = operation;

  if (!canOperate || !isOrderActive(order) || operation.has_job_card) {
    return null;
  }

  const saveEntry = (buildOperation, body, successMessage) =>
    saveOperation(
      buildOperation({order, operation, userId}, {...body, at: getCurrentTimestamp()}),
      successMessage,
    );

  const handleStart = async () => {
    const warning = selectStartWarning(store.getState(), machine_id);
    const question = {title: `Start ${process}?`, message: warning, confirmLabel: 'Start anyway'};
    if (!warning || (await confirm(question))) {
      await saveEntry(startOperation, {}, `${process} started`);
    }
  };

  const handlePause = async body => {
    const isSaved = await saveEntry(pauseOperation, body, `${process} paused`);
    const isReported = selectOpenBreakdownsByMachineId(store.getState()).has(machine_id);
    if (isSaved && body.reason === BREAKDOWN_REASON && canReportBreakdown && !isReported) {
      navigation.push('BreakdownForm', {machineId: machine_id});
    }
    return isSaved;
  };

  const sheetProps = {order, operation, onClose: () => setOpenSheet(null)};
  const sheets = {
    pause: <PauseSheet {...sheetProps} onSave={handlePause} />,
    count: (
      <CountSheet
        {...sheetProps}
        onSave={body => saveEntry(recordOperationCount, body, 'Count saved')}
      />
    ),
    finish: (
      <CountSheet
        {...sheetProps}
        isFinishing
        onSave={body => saveEntry(finishOperation, body, `${process} finished`)}
      />
    ),
  };

  return (
    <>
      <Columns gap="sm">
        <LargeButton
          variant={status === 'running' ? 'primary' : 'secondary'}
          label="Count"
          onPress={() => setOpenSheet('count')}
        />
        {status !== 'finished' && (
          <LargeButton variant="secondary" label="Finish" onPress={() => setOpenSheet('finish')} />
        )}
        {status === 'running' && (
          <LargeButton variant="secondary" label="Pause" onPress={() => setOpenSheet('pause')} />
        )}
        {status !== 'running' && !operation.is_subcontracted && (
          <LargeButton
            variant={status === 'finished' ? 'secondary' : 'primary'}
            label={START_LABELS[status]}
            onPress={handleStart}
          />
        )}
      </Columns>
      {sheets[openSheet]}
    </>
  );
};

const styles = StyleSheet.create({
  button: {minHeight: 60, paddingHorizontal: spacing.xs},
});

export default OperationControls;
