import {useFormContext, useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import QueryResult from '../../../../components/QueryResult';
import CheckListField from '../../../../components/forms/CheckListField';
import CollapsibleSection from '../../../../components/forms/CollapsibleSection';
import FormScreen from '../../../../components/forms/FormScreen';
import TextField from '../../../../components/forms/TextField';
import {requireRecord} from '../../../../components/requireRecord';
import {useRecordForm} from '../../../../hooks/useRecordForm';
import {createRole, updateRole} from '../../../../redux/operations/users';
import {selectRole, selectRoles} from '../../../../redux/selectors/company';
import {selectPermissionCheck} from '../../../../redux/selectors/session';
import {findDuplicateRecord} from '../../../../utils/collections';
import {usePermissionSections} from './usePermissionSections';

const PermissionSection = ({label, permissions}) => {
  const form = useFormContext();
  const allowedKeys = useWatch({name: 'permissions'});
  const hasPermission = useSelector(selectPermissionCheck);
  const keys = permissions.map(({key}) => key);
  const editableKeys = keys.filter(key => hasPermission(key));
  const isAllAllowed = editableKeys.every(key => allowedKeys.includes(key));
  const allowedCount = keys.filter(key => allowedKeys.includes(key)).length;

  const handleToggleAll = () => {
    const otherKeys = allowedKeys.filter(key => !editableKeys.includes(key));
    form.setValue('permissions', isAllAllowed ? otherKeys : [...otherKeys, ...editableKeys], {
      shouldDirty: true,
    });
  };

  return (
    <CollapsibleSection
      title={label}
      summary={allowedCount > 0 ? `${allowedCount} of ${keys.length} allowed` : 'No access'}>
      <CheckListField
        name="permissions"
        options={permissions.map(permission => ({
          value: permission.key,
          label: permission.label,
          isDisabled: !hasPermission(permission.key),
        }))}
        hint={
          editableKeys.length < keys.length
            ? 'You can change only the permissions that you have yourself.'
            : undefined
        }
      />
      {editableKeys.length > 1 && (
        <Button
          variant="secondary"
          label={isAllAllowed ? 'Allow none' : 'Allow all'}
          onPress={handleToggleAll}
        />
      )}
    </CollapsibleSection>
  );
};

const RoleFormScreen = ({route}) => {
  const role = useSelector(state => selectRole(state, route.params?.roleId));
  const roles = useSelector(selectRoles);
  const sectionsQuery = usePermissionSections();
  const editor = useRecordForm({
    record: role,
    toFormValues: record => ({name: record?.name ?? '', permissions: record?.permissions ?? []}),
    toBody: ({name, permissions}) => ({name: name.trim(), permissions}),
    buildCreate: createRole,
    buildUpdate: updateRole,
    successMessage: 'Role saved',
  });

  const validateName = (name, {id}) =>
    findDuplicateRecord(roles, {id, name}, 'name') ? 'Another role has this name.' : undefined;

  return (
    <FormScreen
      title={role ? 'Edit role' : 'New role'}
      subtitle="Changes reach signed-in phones at once"
      editor={editor}
      saveLabel="Save role">
      <TextField name="name" label="Role name" isRequired validate={validateName} />
      <QueryResult isInline subject="Permissions" query={sectionsQuery}>
        {sections =>
          sections.map(([label, permissions]) => (
            <PermissionSection key={label} label={label} permissions={permissions} />
          ))
        }
      </QueryResult>
    </FormScreen>
  );
};

export default requireRecord(RoleFormScreen, {
  title: 'Edit role',
  idParam: 'roleId',
  selectRecord: selectRole,
});
