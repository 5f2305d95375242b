import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import ChipGroup from '../../../../components/ChipGroup';
import Notice from '../../../../components/Notice';
import Sheet from '../../../../components/Sheet';
import Text from '../../../../components/Text';
import {selectIsOffline} from '../../../../redux/selectors/session';
import {runSchedule} from '../../../../redux/thunks/planning';
import {showErrorToast, showSuccessToast} from '../../../../services/toasts';
import {formatCount} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';

const PRIORITY_OPTIONS = [
  {
    value: 'due_date',
    label: 'By due date',
    description:
      'The order that is due first goes first. Jobs that you moved get new times, and stay on the machines that you chose.',
  },
  {
    value: 'current_sequence',
    label: 'Keep my sequence',
    description:
      'Jobs keep their times where they can. Overlapping and missed jobs move later, and new jobs fill the gaps.',
  },
];

const AutoScheduleSheet = ({branchId, onClose}) => {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const [priority, setPriority] = useState('due_date');

  const handleRun = async () => {
    try {
      const result = await dispatch(runSchedule({branch_id: branchId, priority}));
      onClose();
      showSuccessToast(
        joinDetails(
          `${formatCount(result.order_count, 'work order')} scheduled`,
          result.late_order_count > 0 && `${result.late_order_count} late`,
        ),
      );
    } catch (error) {
      showErrorToast(error.message);
    }
  };

  return (
    <Sheet
      title="Auto-schedule"
      onClose={onClose}
      footer={<Button label="Schedule now" disabled={isOffline} onPress={handleRun} />}>
      <ChipGroup
        label="Priority"
        options={PRIORITY_OPTIONS}
        value={priority}
        onChange={setPriority}
      />
      <Text>{PRIORITY_OPTIONS.find(option => option.value === priority).description}</Text>
      <Text variant="caption">
        Machine hours, the order of operations, holidays and maintenance are always kept.
      </Text>
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message="This needs a connection. You can still move jobs by hand."
        />
      )}
    </Sheet>
  );
};

export default AutoScheduleSheet;
