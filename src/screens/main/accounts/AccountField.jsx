import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import ChosenValueFrame from '../../../components/forms/ChosenValueFrame';
import {useField} from '../../../components/forms/useField';
import PickerSheet from '../../../components/pickers/PickerSheet';
import {useCreateInPlace} from '../../../hooks/useCreateInPlace';
import {usePermission} from '../../../hooks/usePermission';
import {selectAccount, selectAccounts} from '../../../redux/selectors/accounts';
import {isPayrollAccount} from '../../../utils/accounts';
import AccountRow from './AccountRow';

/**
 * Chooses among the accounts that pass `isAllowed`, or creates one in `newAccountGroup`.
 * The value is the account's code, and `onChange` receives the account.
 */
const AccountField = ({
  name,
  label,
  isAllowed,
  newAccountGroup = 'indirect_expenses',
  onChange,
}) => {
  const canViewPay = usePermission('employee.view_pay');
  const accounts = useSelector(selectAccounts).filter(
    account => isAllowed(account) && (canViewPay || !isPayrollAccount(account)),
  );
  const findAccount = code => accounts.find(account => account.code === code);
  const field = useField({
    name,
    isRequired: true,
    requiredMessage: 'Choose an account.',
    validate: code => (findAccount(code) ? undefined : 'Choose an account from the list.'),
  });
  const canManageAccounts = usePermission('account.manage');
  const [isOpen, setIsOpen] = useState(false);

  const handleSelect = account => {
    setIsOpen(false);
    field.onChange(account.code);
    onChange?.(account);
  };

  const openAccountForm = useCreateInPlace('AccountForm', selectAccount, handleSelect);

  const handleCreate = accountName => {
    setIsOpen(false);
    openAccountForm({initialValues: {name: accountName, group: newAccountGroup}});
  };

  const renderFooter = query =>
    canManageAccounts && (
      <Button
        variant="secondary"
        icon="plus"
        label="New account"
        onPress={() => handleCreate(query)}
      />
    );

  return (
    <>
      <ChosenValueFrame
        label={label}
        error={field.error}
        text={findAccount(field.value)?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title="Choose an account"
          records={accounts}
          renderRow={account => (
            <AccountRow account={account} onPress={() => handleSelect(account)} />
          )}
          renderFooter={renderFooter}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default AccountField;
