import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import HeaderButton from '../../../../components/HeaderButton';
import ListRow from '../../../../components/ListRow';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import Notice from '../../../../components/Notice';
import RecordSyncNotice from '../../../../components/RecordSyncNotice';
import RowGroup from '../../../../components/RowGroup';
import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import StatusBadge from '../../../../components/StatusBadge';
import AccessLines from '../../../../components/records/AccessLines';
import HistoryLink from '../../../../components/records/HistoryLink';
import {selectUser} from '../../../../redux/selectors/company';
import {selectAccess} from '../../../../redux/selectors/session';
import {formatTimestamp} from '../../../../utils/dates';
import {formatPhone} from '../../../../utils/text';
import {USER_STATUS_BADGES, formatIdentifier, getUserStatus} from '../../../../utils/users';
import AccessCodeSheet from './AccessCodeSheet';
import {useUserActions} from './useUserActions';

const UserDetailScreen = ({navigation, route}) => {
  const {userId} = route.params;
  const user = useSelector(state => selectUser(state, userId));
  const isSelf = useSelector(selectAccess).user_id === userId;
  const actions = useUserActions(user);

  if (!user) {
    return <MissingRecordScreen title="User" recordId={userId} />;
  }
  const status = getUserStatus(user);
  const footers = {
    invited: (
      <Button
        icon="ticket-confirmation-outline"
        label="Get invitation code"
        onPress={actions.handleIssueCode}
      />
    ),
    inactive: <Button label="Turn on access" onPress={actions.handleActivate} />,
  };

  return (
    <Screen
      title={user.name}
      subtitle={formatIdentifier(user)}
      actions={
        <HeaderButton
          icon="pencil-outline"
          label="Edit user"
          onPress={() => navigation.push('UserForm', {userId})}
        />
      }
      footer={footers[status]}>
      <ScrollBody>
        <RecordSyncNotice recordId={userId} />
        {status === 'invited' && (
          <Notice
            tone="warning"
            icon="account-clock-outline"
            message={`${user.name} needs an invitation code to join. A new code replaces the last one.`}
          />
        )}
        <Card title="Access" accessory={<StatusBadge {...USER_STATUS_BADGES[status]} />}>
          <AccessLines access={user} />
          <DetailLine label="Phone" value={formatPhone(user.phone)} />
          <DetailLine label="E-mail" value={user.email} />
          <DetailLine
            label="Code valid until"
            value={user.access_code_expires_at && formatTimestamp(user.access_code_expires_at)}
          />
          <DetailLine
            label="Signed out by an admin"
            value={user.signed_out_at && formatTimestamp(user.signed_out_at)}
          />
        </Card>
        {!isSelf && (
          <RowGroup>
            {status === 'active' && (
              <ListRow
                title="Reset password"
                subtitle="Get a code to hand over"
                icon="lock-reset"
                onPress={actions.handleIssueCode}
              />
            )}
            {user.auth_subject && (
              <ListRow
                title="Sign out on all phones"
                subtitle="For a lost or stolen phone"
                icon="cellphone-remove"
                onPress={actions.handleSignOut}
              />
            )}
            {user.active && (
              <ListRow
                title="Turn off access"
                subtitle="For someone who has left"
                icon="account-cancel-outline"
                iconTone="danger"
                onPress={actions.handleDeactivate}
              />
            )}
          </RowGroup>
        )}
        <HistoryLink record={user} />
      </ScrollBody>
      {actions.accessCode && (
        <AccessCodeSheet
          user={user}
          accessCode={actions.accessCode}
          onClose={actions.handleCloseCode}
        />
      )}
    </Screen>
  );
};

export default UserDetailScreen;
