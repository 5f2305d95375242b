import {useSelector} from 'react-redux';
import MenuRows from '../../../components/MenuRows';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SyncBadge from '../../../components/SyncBadge';
import {useMenu} from '../../../hooks/useMenu';
import {selectCompany} from '../../../redux/selectors/company';

const AccountsScreen = () => {
  const company = useSelector(selectCompany);
  const rows = useMenu('accountRows');

  return (
    <Screen title="Accounts" subtitle={company.name} actions={<SyncBadge />}>
      <ScrollBody>
        <MenuRows entries={rows} />
      </ScrollBody>
    </Screen>
  );
};

export default AccountsScreen;
