import {useDispatch} from 'react-redux';
import Button from '../../../../components/Button';
import FigureRow from '../../../../components/FigureRow';
import Notice from '../../../../components/Notice';
import Sheet from '../../../../components/Sheet';
import Text from '../../../../components/Text';
import Form from '../../../../components/forms/Form';
import {useRequestForm} from '../../../../hooks/useRequestForm';
import {finalisePayrollRun} from '../../../../redux/thunks/payroll';
import {showSuccessToast} from '../../../../services/toasts';
import {getBusinessDate, getMonthEnd} from '../../../../utils/dates';
import {formatMoney, formatNumber} from '../../../../utils/numberFormat';
import PostingDateField from '../../accounts/vouchers/PostingDateField';
import {EXCEPTION_KINDS} from './exceptionKinds';

const getDefaultPostingDate = monthStart => [getMonthEnd(monthStart), getBusinessDate()].sort()[0];

const FinaliseSheet = ({run, exceptions, onClose}) => {
  const dispatch = useDispatch();
  const monthStart = `${run.month}-01`;
  const hasPendingRequests = exceptions.some(({kind}) => EXCEPTION_KINDS[kind].isUrgent);
  const {form, handleSubmit} = useRequestForm({
    defaultValues: {date: getDefaultPostingDate(monthStart)},
    onSubmit: async ({date}) => {
      await dispatch(finalisePayrollRun(run, date));
      onClose();
      showSuccessToast('Payroll finalised');
    },
  });

  return (
    <Sheet
      title={`Finalise ${run.name}?`}
      onClose={onClose}
      footer={<Button label="Finalise and lock" icon="lock-outline" onPress={handleSubmit} />}>
      <FigureRow
        figures={[
          {label: 'Net pay', value: formatMoney(run.net)},
          {label: 'Employees', value: formatNumber(run.employee_count)},
        ]}
      />
      <Text color="secondaryText">
        Employees get their payslips, and the salaries go into the books. The month’s attendance,
        leave and pay are locked. This cannot be undone.
      </Text>
      {hasPendingRequests && (
        <Notice
          tone="danger"
          icon="alert-outline"
          message="Leave or corrections are still waiting. They cannot be approved afterwards."
        />
      )}
      {getBusinessDate().startsWith(run.month) && (
        <Notice
          tone="warning"
          icon="calendar-alert-outline"
          message="The month is not over. Nobody can punch or be marked for the rest of it."
        />
      )}
      <Form form={form}>
        <PostingDateField label="Date in the books" earliestDate={monthStart} />
      </Form>
    </Sheet>
  );
};

export default FinaliseSheet;
