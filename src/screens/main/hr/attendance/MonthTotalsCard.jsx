import {useNavigation} from '@react-navigation/native';
import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import {formatDate, getBusinessDate, getMonthStart} from '../../../../utils/dates';
import DayTotals from './DayTotals';
import {useMonthDays} from './useAttendanceHistory';

const MonthTotalsCard = ({employee}) => {
  const navigation = useNavigation();
  const monthStart = getMonthStart(getBusinessDate());
  const {elapsedDays} = useMonthDays(employee, monthStart);
  return (
    <Card
      title={`Attendance in ${formatDate(monthStart, 'MMMM')}`}
      accessory={<Icon name="chevron-right" />}
      onPress={() => navigation.push('AttendanceCalendar', {employeeId: employee.id})}>
      <DayTotals days={elapsedDays} />
    </Card>
  );
};

export default MonthTotalsCard;
