import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import MenuRows from '../../../components/MenuRows';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import StatusBadge from '../../../components/StatusBadge';
import SyncBadge from '../../../components/SyncBadge';
import {useMenu} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {selectTeamDays} from '../../../redux/selectors/attendance';
import {selectBranchFilter, selectCompany} from '../../../redux/selectors/company';
import {getBusinessDate} from '../../../utils/dates';
import {formatCount} from '../../../utils/numberFormat';
import DayTotals from './attendance/DayTotals';
import {useAttendanceHistory} from './attendance/useAttendanceHistory';
import {TEAM_PERMISSIONS} from './permissions';

const HrScreen = ({navigation}) => {
  const today = getBusinessDate();
  const company = useSelector(selectCompany);
  const branch = useSelector(selectBranchFilter);
  const days = useSelector(state => selectTeamDays(state, today));
  const canViewTeam = usePermission(...TEAM_PERMISSIONS);
  const rows = useMenu('hrRows');
  useAttendanceHistory({start_date: today, end_date: today});

  return (
    <Screen title="HR" subtitle={branch?.name ?? company.name} actions={<SyncBadge />}>
      <ScrollBody>
        {canViewTeam && days.length > 0 && (
          <Card
            title="Today"
            accessory={<StatusBadge label={formatCount(days.length, 'employee')} />}
            onPress={() => navigation.navigate('DaySheet')}>
            <DayTotals days={days} />
          </Card>
        )}
        <MenuRows entries={rows} />
      </ScrollBody>
    </Screen>
  );
};

export default HrScreen;
