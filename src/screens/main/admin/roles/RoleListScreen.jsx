import {useSelector} from 'react-redux';
import ListDetailLayout from '../../../../components/ListDetailLayout';
import RecordList from '../../../../components/RecordList';
import RecordRow from '../../../../components/RecordRow';
import Screen from '../../../../components/Screen';
import SyncBadge from '../../../../components/SyncBadge';
import {useDetailPane} from '../../../../hooks/useDetailPane';
import {selectRoles, selectUsers} from '../../../../redux/selectors/company';
import {formatCount} from '../../../../utils/numberFormat';
import {listRoleUsers} from '../../../../utils/users';
import RoleDetailScreen from './RoleDetailScreen';

const RoleListScreen = ({navigation}) => {
  const roles = useSelector(selectRoles);
  const users = useSelector(selectUsers);
  const {paneParams, openDetail} = useDetailPane('RoleDetail');

  const renderRow = role => (
    <RecordRow
      recordId={role.id}
      title={role.name}
      subtitle={
        role.key === 'owner'
          ? 'Can do everything'
          : formatCount(role.permissions.length, 'permission')
      }
      icon={role.key === 'owner' ? 'shield-crown-outline' : 'shield-key-outline'}
      badge={{label: formatCount(listRoleUsers(users, role).length, 'user')}}
      isSelected={role.id === paneParams?.roleId}
      onPress={() => openDetail({roleId: role.id})}
    />
  );

  return (
    <Screen title="Roles" subtitle="Who may see and do what" actions={<SyncBadge />} isWide>
      <ListDetailLayout detailScreen={RoleDetailScreen} paneParams={paneParams}>
        <RecordList
          records={roles}
          renderRow={renderRow}
          createLabel="New role"
          onCreate={() => navigation.navigate('RoleForm')}
        />
      </ListDetailLayout>
    </Screen>
  );
};

export default RoleListScreen;
