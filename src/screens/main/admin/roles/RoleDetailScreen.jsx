import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import Notice from '../../../../components/Notice';
import OverflowMenu from '../../../../components/OverflowMenu';
import QueryResult from '../../../../components/QueryResult';
import RecordSyncNotice from '../../../../components/RecordSyncNotice';
import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import Stack from '../../../../components/Stack';
import StatusBadge from '../../../../components/StatusBadge';
import Text from '../../../../components/Text';
import HistoryLink from '../../../../components/records/HistoryLink';
import {useConfirmedSave} from '../../../../hooks/useConfirmedSave';
import {useIsInDetailPane} from '../../../../hooks/useDetailPane';
import {deleteRole} from '../../../../redux/operations/users';
import {selectRole, selectUsers} from '../../../../redux/selectors/company';
import {colors} from '../../../../theme';
import {listRoleUsers} from '../../../../utils/users';
import {usePermissionSections} from './usePermissionSections';

const PermissionCard = ({label, permissions, role}) => {
  const allowed = permissions.filter(
    ({key}) => role.key === 'owner' || role.permissions.includes(key),
  );
  return allowed.length > 0 ? (
    <Card
      title={label}
      accessory={<StatusBadge label={`${allowed.length} of ${permissions.length}`} />}>
      {allowed.map(permission => (
        <Stack key={permission.key} isRow gap="sm">
          <Icon name="check" size={18} color={colors.success} />
          <Stack isFlexible>
            <Text>{permission.label}</Text>
          </Stack>
        </Stack>
      ))}
    </Card>
  ) : null;
};

const RoleDetailScreen = ({navigation, route}) => {
  const {roleId} = route.params;
  const role = useSelector(state => selectRole(state, roleId));
  const allUsers = useSelector(selectUsers);
  const sectionsQuery = usePermissionSections();
  const confirmAndSave = useConfirmedSave();
  const isInDetailPane = useIsInDetailPane();

  if (!role) {
    return <MissingRecordScreen title="Role" recordId={roleId} />;
  }
  const users = listRoleUsers(allUsers, role);

  const handleCopy = () =>
    navigation.push('RoleForm', {initialValues: {permissions: role.permissions}});

  const handleDelete = async () => {
    const isDeleted = await confirmAndSave({
      title: `Delete ${role.name}?`,
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
      buildOperation: () => deleteRole(role),
      successMessage: 'Role deleted',
    });
    if (isDeleted && !isInDetailPane) {
      navigation.goBack();
    }
  };

  const actions = [
    {label: 'Copy as a new role', icon: 'content-copy', onPress: handleCopy},
    !role.key &&
      users.length === 0 && {
        label: 'Delete role',
        icon: 'delete-outline',
        isDestructive: true,
        onPress: handleDelete,
      },
  ];

  return (
    <Screen
      title={role.name}
      subtitle={users.map(user => user.name).join(', ') || 'Nobody has this role yet'}
      actions={<OverflowMenu actions={actions} />}
      footer={
        role.key !== 'owner' && (
          <Button label="Edit permissions" onPress={() => navigation.push('RoleForm', {roleId})} />
        )
      }>
      <QueryResult query={sectionsQuery}>
        {sections => (
          <ScrollBody>
            <RecordSyncNotice recordId={roleId} />
            {role.key === 'owner' && (
              <Notice
                icon="shield-crown-outline"
                message="Owners can always do everything, in every branch."
              />
            )}
            {role.permissions.length === 0 && (
              <Notice icon="lock-outline" message="This role allows nothing yet." />
            )}
            {sections.map(([label, permissions]) => (
              <PermissionCard key={label} label={label} permissions={permissions} role={role} />
            ))}
            <HistoryLink record={role} />
          </ScrollBody>
        )}
      </QueryResult>
    </Screen>
  );
};

export default RoleDetailScreen;
