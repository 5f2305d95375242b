import {useDispatch, useSelector} from 'react-redux';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SyncBadge from '../../../components/SyncBadge';
import AccessLines from '../../../components/records/AccessLines';
import {useConfirm} from '../../../hooks/useConfirm';
import {selectCompany} from '../../../redux/selectors/company';
import {selectPendingOps} from '../../../redux/selectors/queue';
import {selectAccess, selectSession} from '../../../redux/selectors/session';
import {leaveCompany} from '../../../redux/thunks/company';
import {signOut} from '../../../redux/thunks/session';
import {formatCount} from '../../../utils/numberFormat';
import {formatServerAddress} from '../../../utils/serverAddress';
import {formatPhone} from '../../../utils/text';

const describeSignOut = pendingCount =>
  pendingCount > 0
    ? `This phone has ${formatCount(pendingCount, 'change')} that the server has not received. Unsent work is kept, and is sent only when you sign in here again.`
    : 'Everything is synced. You will need a connection to sign in again.';

const MyAccountScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const {profile, serverUrl} = useSelector(selectSession);
  const company = useSelector(selectCompany);
  const access = useSelector(selectAccess);
  const pendingCount = useSelector(selectPendingOps).length;

  const handleSwitchCompany = async () => {
    const question = {
      title: 'Leave with unsent work?',
      message: `This phone has ${formatCount(pendingCount, 'change')} that the server has not received. Unsent work is sent when you open ${company.name} again.`,
      confirmLabel: 'Switch',
    };
    if (pendingCount === 0 || (await confirm(question))) {
      dispatch(leaveCompany());
    }
  };

  const handleSignOut = async () => {
    const question = {
      title: 'Sign out?',
      message: describeSignOut(pendingCount),
      confirmLabel: 'Sign out',
      isDestructive: true,
    };
    if (await confirm(question)) {
      await dispatch(signOut());
    }
  };

  return (
    <Screen title={profile.name} subtitle="My account" actions={<SyncBadge />}>
      <ScrollBody>
        <Card title="Sign-in">
          <DetailLine label="Phone" value={formatPhone(profile.phone)} />
          <DetailLine label="E-mail" value={profile.email} />
          <DetailLine label="Server" value={formatServerAddress(serverUrl)} />
        </Card>
        <Card title={company.name}>
          <AccessLines access={access} />
        </Card>
        <RowGroup>
          <ListRow
            title={profile.has_password ? 'Change password' : 'Set a password'}
            subtitle="Signs you out on other phones"
            icon="lock-outline"
            onPress={() => navigation.navigate('PasswordChange')}
          />
          <ListRow
            title="Change phone or e-mail"
            subtitle="What you sign in with"
            icon="account-edit-outline"
            onPress={() => navigation.navigate('ContactChange')}
          />
          <ListRow
            title="Signed-in devices"
            subtitle="Remove a lost or old phone"
            icon="cellphone-remove"
            onPress={() => navigation.navigate('DeviceList')}
          />
          <ListRow
            title="Switch or add company"
            subtitle={`You belong to ${formatCount(profile.memberships.length, 'company', 'companies')}`}
            icon="swap-horizontal"
            onPress={handleSwitchCompany}
          />
          <ListRow title="Sign out" icon="logout" iconTone="danger" onPress={handleSignOut} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
};

export default MyAccountScreen;
