import {useSelector} from 'react-redux';
import {selectAllBranches, selectRoles} from '../../redux/selectors/company';
import {joinNames} from '../../utils/users';
import DetailLine from '../DetailLine';

/** The roles and branches of `access`: a user, or the signed-in user's own access. */
const AccessLines = ({access: {role_ids, branch_ids}}) => {
  const roles = useSelector(selectRoles);
  const branches = useSelector(selectAllBranches);
  return (
    <>
      <DetailLine label="Roles" value={joinNames(roles, role_ids)} />
      <DetailLine
        label="Branches"
        value={branch_ids ? joinNames(branches, branch_ids) : 'All branches'}
      />
    </>
  );
};

export default AccessLines;
