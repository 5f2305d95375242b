import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import PeriodStepper from '../../../../components/PeriodStepper';
import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import {usePermission} from '../../../../hooks/usePermission';
import {selectCorrections, selectIsMonthLocked} from '../../../../redux/selectors/attendance';
import {selectOwnEmployee} from '../../../../redux/selectors/employees';
import {formatDate, getBusinessDate, getMonthStart} from '../../../../utils/dates';
import {isEmployedOn, isPending} from '../../../../utils/hr';
import {withEmployee} from '../withEmployee';
import CorrectionCard from './CorrectionCard';
import DayCard from './DayCard';
import DayTotals from './DayTotals';
import MonthGrid from './MonthGrid';
import PeriodNotices from './PeriodNotices';
import {useMonthDays} from './useAttendanceHistory';
import {useMarkingCheck} from './useMarkingCheck';

const AttendanceCalendarScreen = ({navigation, route, employee}) => {
  const [date, setDate] = useState(route.params?.date ?? getBusinessDate());
  const {days, elapsedDays, history} = useMonthDays(employee, getMonthStart(date));
  const canMark = useMarkingCheck(date);
  const isLocked = useSelector(state => selectIsMonthLocked(state, date));
  const isOwnRecord = useSelector(selectOwnEmployee) === employee;
  const canPunch = usePermission('attendance.punch');
  const corrections = useSelector(selectCorrections).filter(
    correction => correction.employee_id === employee.id && correction.date === date,
  );
  const day = days.find(candidate => candidate.date === date);

  const renderAction = (label, screen) => (
    <Button
      label={label}
      onPress={() => navigation.push(screen, {employeeId: employee.id, date})}
    />
  );

  const renderFooter = () => {
    if (!elapsedDays.includes(day) || isLocked || day.state === 'leave') {
      return null;
    }
    if (canMark(day)) {
      return renderAction(day.row ? 'Change this day' : 'Mark this day', 'AttendanceForm');
    }
    const canRequest = isOwnRecord && canPunch && !corrections.some(isPending);
    return canRequest && renderAction('Ask for a correction', 'CorrectionForm');
  };

  return (
    <Screen
      title={employee.name}
      subtitle="Attendance"
      header={
        <PeriodStepper
          label={formatDate(date, 'MMMM YYYY')}
          unit="month"
          onStep={step => setDate(getMonthStart(date, step))}
        />
      }
      footer={renderFooter()}>
      <ScrollBody>
        <PeriodNotices date={date} history={history} />
        <MonthGrid days={days} selectedDate={date} onSelect={setDate} />
        {isEmployedOn(employee, date) && <DayCard day={day} />}
        {corrections.map(correction => (
          <CorrectionCard key={correction.id} correction={correction} employee={employee} />
        ))}
        <Card title={`Total for ${formatDate(date, 'MMMM')}`}>
          <DayTotals days={elapsedDays} />
        </Card>
      </ScrollBody>
    </Screen>
  );
};

export default withEmployee(AttendanceCalendarScreen);
