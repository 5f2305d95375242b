import {useSelector} from 'react-redux';
import RecordRow from '../../../../components/RecordRow';
import {selectRoles} from '../../../../redux/selectors/company';
import {USER_STATUS_BADGES, getUserStatus, joinNames} from '../../../../utils/users';

const UserRow = ({user, ...props}) => {
  const roles = useSelector(selectRoles);
  return (
    <RecordRow
      recordId={user.id}
      title={user.name}
      subtitle={joinNames(roles, user.role_ids)}
      icon="account-outline"
      badge={USER_STATUS_BADGES[getUserStatus(user)]}
      {...props}
    />
  );
};

export default UserRow;
