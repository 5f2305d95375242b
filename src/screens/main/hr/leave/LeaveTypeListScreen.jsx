import {useSelector} from 'react-redux';
import RecordList from '../../../../components/RecordList';
import RecordRow from '../../../../components/RecordRow';
import Screen from '../../../../components/Screen';
import SyncBadge from '../../../../components/SyncBadge';
import {selectAllLeaveTypes} from '../../../../redux/selectors/leave';
import {formatDays} from '../../../../utils/hr';
import {formatNumber} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';

const describeLimits = ({days_per_year, max_carry_forward_days}) =>
  days_per_year === null
    ? 'No limit'
    : joinDetails(
        `${formatDays(Number(days_per_year))} a year`,
        Number(max_carry_forward_days) && `carries up to ${formatNumber(max_carry_forward_days)}`,
      );

const getBadge = ({archived, is_paid}) => {
  if (archived) {
    return {label: 'Archived'};
  }
  return is_paid ? {label: 'Paid', tone: 'success'} : {label: 'Unpaid', tone: 'warning'};
};

const LeaveTypeListScreen = ({navigation}) => {
  const leaveTypes = useSelector(selectAllLeaveTypes);

  const renderRow = leaveType => (
    <RecordRow
      recordId={leaveType.id}
      icon="calendar-remove-outline"
      title={leaveType.name}
      subtitle={describeLimits(leaveType)}
      badge={getBadge(leaveType)}
      onPress={() => navigation.navigate('LeaveTypeForm', {leaveTypeId: leaveType.id})}
    />
  );

  return (
    <Screen title="Leave types" subtitle="January to December" actions={<SyncBadge />}>
      <RecordList
        records={leaveTypes}
        renderRow={renderRow}
        empty={{
          icon: 'calendar-remove-outline',
          title: 'No leave types yet',
          message: 'Add the kinds of leave that you give.',
        }}
        createLabel="New leave type"
        onCreate={() => navigation.navigate('LeaveTypeForm')}
      />
    </Screen>
  );
};

export default LeaveTypeListScreen;
