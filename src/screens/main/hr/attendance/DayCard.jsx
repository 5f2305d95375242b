import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import RecordSyncNotice from '../../../../components/RecordSyncNotice';
import StatusBadge from '../../../../components/StatusBadge';
import {formatDate, formatDuration} from '../../../../utils/dates';
import {
  DAY_BADGES,
  DAY_PART_LABELS,
  describePunchTimes,
  describeShiftHours,
  hasNoOutTime,
} from '../../../../utils/hr';
import {formatNumber} from '../../../../utils/numberFormat';

const SOURCE_LABELS = {manual: 'By hand', biometric: 'Biometric device', phone: 'On the phone'};

const DayCard = ({day: {date, row, shift, dayOffName, state}}) => (
  <Card title={formatDate(date, 'dddd, D MMM')} accessory={<StatusBadge {...DAY_BADGES[state]} />}>
    <DetailLine label="Day off" value={dayOffName} />
    <DetailLine label={shift.name} value={describeShiftHours(shift)} />
    {row && (
      <>
        <DetailLine label="Time" value={describePunchTimes(row)} />
        <DetailLine label="Out" value={hasNoOutTime(row) && 'No out-punch'} valueColor="warning" />
        <DetailLine
          label="Worked"
          value={row.worked_minutes && formatDuration(row.worked_minutes)}
        />
        <DetailLine
          label="Late by"
          value={row.late_minutes && formatDuration(row.late_minutes)}
          valueColor="warning"
        />
        <DetailLine
          label="Overtime"
          value={row.overtime_minutes && formatDuration(row.overtime_minutes)}
        />
        <DetailLine label="Pieces" value={Number(row.piece_qty) && formatNumber(row.piece_qty)} />
        <DetailLine label="Leave" value={DAY_PART_LABELS[row.leave_part]} />
        <DetailLine label="Marked" value={!row.leave_part && SOURCE_LABELS[row.source]} />
        <DetailLine label="Note" value={row.note} />
        <RecordSyncNotice recordId={row.id} />
      </>
    )}
  </Card>
);

export default DayCard;
