import {useDispatch} from 'react-redux';
import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import QueryResult from '../../../components/QueryResult';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import {useConfirm} from '../../../hooks/useConfirm';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {signOutDevice} from '../../../redux/thunks/account';
import {buildRequest} from '../../../services/api/requests';
import {showErrorToast} from '../../../services/toasts';
import {formatTimestamp} from '../../../utils/dates';

const SESSIONS_REQUEST = buildRequest('GET', '/auth/sessions');

const getDeviceName = session => session.device_name || 'Unnamed device';

const DeviceListScreen = () => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const query = useServerQuery(SESSIONS_REQUEST, {isStored: false});

  const handleSignOut = async session => {
    const question = {
      title: `Sign out ${getDeviceName(session)}?`,
      message: "Your companies' records are removed from it as soon as it connects.",
      confirmLabel: 'Sign out',
      isDestructive: true,
    };
    if (await confirm(question)) {
      await dispatch(signOutDevice(session.id)).catch(error => showErrorToast(error.message));
      await query.refetch();
    }
  };

  const renderRow = session => (
    <ListRow
      key={session.id}
      title={getDeviceName(session)}
      subtitle={
        session.is_current ? 'This device' : `Last used: ${formatTimestamp(session.last_active_at)}`
      }
      icon="cellphone"
      accessory={
        !session.is_current && (
          <Button variant="plain" label="Sign out" onPress={() => handleSignOut(session)} />
        )
      }
    />
  );

  return (
    <Screen title="Signed-in devices" subtitle="My account">
      <QueryResult query={query}>
        {({items}) => (
          <ScrollBody>
            <RowGroup>{items.map(renderRow)}</RowGroup>
            <Notice
              icon="cellphone-lock"
              message="If a lost phone holds your SIM, have the SIM blocked too: it receives your one-time codes."
            />
          </ScrollBody>
        )}
      </QueryResult>
    </Screen>
  );
};

export default DeviceListScreen;
