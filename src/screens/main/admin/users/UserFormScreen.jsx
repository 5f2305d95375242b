import {useSelector} from 'react-redux';
import CheckListField from '../../../../components/forms/CheckListField';
import FormScreen from '../../../../components/forms/FormScreen';
import IdentifierField from '../../../../components/forms/IdentifierField';
import SwitchField from '../../../../components/forms/SwitchField';
import TextField from '../../../../components/forms/TextField';
import {requireRecord} from '../../../../components/requireRecord';
import {useRecordForm} from '../../../../hooks/useRecordForm';
import {createUser, updateUser} from '../../../../redux/operations/users';
import {
  selectRoles,
  selectUser,
  selectUserBranches,
  selectUsers,
} from '../../../../redux/selectors/company';
import {selectAccess} from '../../../../redux/selectors/session';
import {toRecordOptions} from '../../../../utils/collections';
import {formatIdentifier, parseIdentifier} from '../../../../utils/users';
import {validatePhoneOrEmail} from '../../../../utils/validation';

const toFormValues = user => ({
  name: user?.name ?? '',
  identifier: user ? formatIdentifier(user) : '',
  role_ids: user?.role_ids ?? [],
  hasAllBranches: !user?.branch_ids,
  branch_ids: user?.branch_ids ?? [],
});

const canGrantRole = (access, role) =>
  access.is_owner ||
  (role.key !== 'owner' && role.permissions.every(key => access.permissions.includes(key)));

const UserFormScreen = ({navigation, route}) => {
  const user = useSelector(state => selectUser(state, route.params?.userId));
  const users = useSelector(selectUsers);
  const roles = useSelector(selectRoles);
  const branches = useSelector(selectUserBranches);
  const access = useSelector(selectAccess);
  const canGrantAllBranches = access.branch_ids === null;

  const hasOwnerRole = values =>
    values.role_ids.includes(roles.find(role => role.key === 'owner').id);
  const hasEveryBranch = values =>
    hasOwnerRole(values) || (canGrantAllBranches && values.hasAllBranches);

  const editor = useRecordForm({
    record: user,
    toFormValues,
    toBody: values => ({
      name: values.name.trim(),
      ...parseIdentifier(values.identifier),
      role_ids: values.role_ids,
      branch_ids: hasEveryBranch(values) ? null : values.branch_ids,
    }),
    buildCreate: createUser,
    buildUpdate: updateUser,
    successMessage: 'User saved',
    onCreated: userId => navigation.replace('UserDetail', {userId}),
  });
  const formValues = editor.form.watch();

  const validateIdentifier = text => {
    const {phone, email} = parseIdentifier(text);
    const otherUser = users.find(
      other =>
        other.id !== formValues.id && (phone ? other.phone === phone : other.email === email),
    );
    return validatePhoneOrEmail(text) ?? (otherUser && `${otherUser.name} already uses this.`);
  };

  return (
    <FormScreen title={user ? 'Edit user' : 'Invite user'} editor={editor} saveLabel="Save user">
      <TextField name="name" label="Name" autoCapitalize="words" isRequired />
      {!user?.auth_subject && (
        <IdentifierField
          autoComplete="off"
          hint="They will sign in with this."
          validate={validateIdentifier}
        />
      )}
      <CheckListField
        name="role_ids"
        label="Roles"
        options={roles.map(role => ({
          value: role.id,
          label: role.name,
          isDisabled: !canGrantRole(access, role),
        }))}
        hint={
          access.is_owner
            ? 'One person can hold several roles.'
            : 'You can give only roles whose permissions you have yourself.'
        }
        isRequired
      />
      {canGrantAllBranches && !hasOwnerRole(formValues) && (
        <SwitchField
          name="hasAllBranches"
          label="All branches"
          hint="Including those added later"
        />
      )}
      {!hasEveryBranch(formValues) && (
        <CheckListField
          name="branch_ids"
          label="Branches"
          options={toRecordOptions(branches)}
          isRequired
        />
      )}
    </FormScreen>
  );
};

export default requireRecord(UserFormScreen, {
  title: 'Edit user',
  idParam: 'userId',
  selectRecord: selectUser,
});
