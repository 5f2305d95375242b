import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import {WAITING_TO_SYNC_BADGE} from '../../../../components/StatusBadge';
import {selectRoles} from '../../../../redux/selectors/company';
import {selectIsWaitingToSync} from '../../../../redux/selectors/queue';
import {USER_STATUS_BADGES, getUserStatus, joinNames} from '../../../../utils/users';

const UserRow = ({user, ...props}) => {
  const roles = useSelector(selectRoles);
  const isWaiting = useSelector(state => selectIsWaitingToSync(state, user.id));
  return (
    <ListRow
      title={user.name}
      subtitle={joinNames(roles, user.role_ids)}
      icon="account-outline"
      badge={isWaiting ? WAITING_TO_SYNC_BADGE : USER_STATUS_BADGES[getUserStatus(user)]}
      {...props}
    />
  );
};

export default UserRow;
