import {useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import DateField from '../../../components/forms/DateField';
import FormScreen from '../../../components/forms/FormScreen';
import {useConfirm} from '../../../hooks/useConfirm';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {setLockDate} from '../../../redux/operations/accounts';
import {selectCompany} from '../../../redux/selectors/company';
import {formatDate, getBusinessDate, getMonthEnd} from '../../../utils/dates';
import {validatePastDate} from '../../../utils/validation';

const LockDateScreen = () => {
  const company = useSelector(selectCompany);
  const confirm = useConfirm();
  const lastMonthEnd = getMonthEnd(getBusinessDate(), -1);

  const buildOperation = async values => {
    const lockDate = values.lock_date || null;
    const isReopening = company.lock_date && (lockDate ?? '') < company.lock_date;
    const question = {
      title: 'Reopen a closed period?',
      message: 'New entries can then change statements and returns that you have already filed.',
      confirmLabel: 'Reopen',
      isDestructive: true,
    };
    return !isReopening || (await confirm(question)) ? setLockDate(company, lockDate) : undefined;
  };

  const editor = useOperationForm({
    getDefaultValues: () => ({lock_date: company.lock_date ?? lastMonthEnd}),
    buildOperation,
    successMessage: 'Lock date saved',
  });

  return (
    <FormScreen title="Lock the books" editor={editor} saveLabel="Save lock date">
      <RowGroup>
        <ListRow
          icon={company.lock_date ? 'lock-outline' : 'lock-open-variant-outline'}
          iconTone={company.lock_date ? 'success' : 'warning'}
          title={
            company.lock_date
              ? `Locked up to ${formatDate(company.lock_date)}`
              : 'Every date is open'
          }
          subtitle="Lock a month once its returns are filed."
        />
      </RowGroup>
      <DateField
        name="lock_date"
        label="Lock up to"
        placeholder="No lock"
        hint="No invoice, bill, payment or stock entry can be dated on or before this day, in any branch."
        validate={validatePastDate}
      />
    </FormScreen>
  );
};

export default LockDateScreen;
