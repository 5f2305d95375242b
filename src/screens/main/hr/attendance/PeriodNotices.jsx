import {useSelector} from 'react-redux';
import Notice from '../../../../components/Notice';
import {selectIsMonthLocked} from '../../../../redux/selectors/attendance';

/** Tells that the month of `date` is locked, or that its `history` could not be loaded. */
const PeriodNotices = ({date, history}) => {
  const isLocked = useSelector(state => selectIsMonthLocked(state, date));
  return (
    <>
      {isLocked && (
        <Notice icon="lock-outline" message="Payroll is finalised, so this month cannot change." />
      )}
      {history.status === 'failed' && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message="Older attendance is on the server, so some may be missing here. Connect and tap."
          onPress={history.loadMore}
        />
      )}
    </>
  );
};

export default PeriodNotices;
