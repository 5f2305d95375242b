import {useSelector} from 'react-redux';
import FigureRow from '../../../components/FigureRow';
import MenuRows from '../../../components/MenuRows';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SyncBadge from '../../../components/SyncBadge';
import {useMenu} from '../../../hooks/useMenu';
import {
  selectAllBranches,
  selectCompany,
  selectRoles,
  selectUsers,
} from '../../../redux/selectors/company';

const AdminScreen = () => {
  const company = useSelector(selectCompany);
  const users = useSelector(selectUsers);
  const roles = useSelector(selectRoles);
  const branches = useSelector(selectAllBranches);
  const rows = useMenu('adminRows');
  const figures = [
    {label: 'Users', value: users.filter(user => user.active).length},
    {label: 'Roles', value: roles.length},
    {label: 'Branches', value: branches.length},
  ];

  return (
    <Screen
      title="Admin"
      subtitle={company.name}
      actions={<SyncBadge />}
      header={<FigureRow figures={figures} isOnDark />}>
      <ScrollBody>
        <MenuRows entries={rows} />
      </ScrollBody>
    </Screen>
  );
};

export default AdminScreen;
