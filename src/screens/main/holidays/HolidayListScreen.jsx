import {useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import RecordList from '../../../components/RecordList';
import RecordRow from '../../../components/RecordRow';
import Screen from '../../../components/Screen';
import SyncBadge from '../../../components/SyncBadge';
import {usePermission} from '../../../hooks/usePermission';
import {selectBranch} from '../../../redux/selectors/company';
import {selectHolidays} from '../../../redux/selectors/holidays';
import {toOptions} from '../../../utils/collections';
import {formatDate, formatRelativeDate, getBusinessDate} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';

const VIEW_OPTIONS = toOptions({upcoming: 'Upcoming', past: 'Past'});

const EMPTY_STATE = {
  icon: 'calendar-star-outline',
  message: 'Add the days you are closed. No work is scheduled on them.',
};

const HolidayRow = ({holiday, onPress}) => {
  const branch = useSelector(state => selectBranch(state, holiday.branch_id));
  return (
    <RecordRow
      recordId={holiday.id}
      title={holiday.name}
      subtitle={branch?.name ?? 'All branches'}
      icon="calendar-star-outline"
      iconTone={holiday.date < getBusinessDate() ? 'neutral' : 'info'}
      value={formatDate(holiday.date)}
      valueDetail={formatDate(holiday.date, 'dddd')}
      onPress={onPress}
    />
  );
};

const HolidayListScreen = ({navigation}) => {
  const holidays = useSelector(selectHolidays);
  const canManage = usePermission('holiday.manage');
  const [view, setView] = useState('upcoming');
  const today = getBusinessDate();
  const upcomingHolidays = holidays.filter(holiday => holiday.date >= today);
  const pastHolidays = holidays.filter(holiday => holiday.date < today).reverse();
  const [nextHoliday] = upcomingHolidays;

  const getFormOpener = holidayId =>
    canManage ? () => navigation.push('HolidayForm', {holidayId}) : undefined;

  return (
    <Screen
      title="Holidays"
      subtitle={
        nextHoliday &&
        joinDetails(`Next: ${nextHoliday.name}`, formatRelativeDate(nextHoliday.date))
      }
      actions={<SyncBadge />}>
      <ChipGroup
        label="Period"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
        isScrollable
      />
      <RecordList
        records={view === 'past' ? pastHolidays : upcomingHolidays}
        renderRow={holiday => <HolidayRow holiday={holiday} onPress={getFormOpener(holiday.id)} />}
        empty={{...EMPTY_STATE, title: `No ${view} holidays`}}
        createLabel="New holiday"
        onCreate={getFormOpener()}
      />
    </Screen>
  );
};

export default HolidayListScreen;
