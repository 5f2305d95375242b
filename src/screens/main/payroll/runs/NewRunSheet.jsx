import {useState} from 'react';
import {useDispatch} from 'react-redux';
import Button from '../../../../components/Button';
import Sheet from '../../../../components/Sheet';
import Form from '../../../../components/forms/Form';
import SelectField from '../../../../components/forms/SelectField';
import {useRequestForm} from '../../../../hooks/useRequestForm';
import {createPayrollRun} from '../../../../redux/thunks/payroll';
import {getBusinessDate, getMonthStart} from '../../../../utils/dates';
import {formatPayMonth} from '../../../../utils/payroll';

const MONTH_OPTION_COUNT = 24;

const getPastMonth = monthsAgo => getMonthStart(getBusinessDate(), -monthsAgo).slice(0, 7);

const listOpenMonths = runs =>
  Array.from({length: MONTH_OPTION_COUNT}, (_, index) => getPastMonth(index)).filter(
    month => !runs.some(run => run.month === month),
  );

const NewRunSheet = ({runs, onCreated, onClose}) => {
  const dispatch = useDispatch();
  const [months] = useState(() => listOpenMonths(runs));
  const {form, handleSubmit} = useRequestForm({
    defaultValues: {month: months.includes(getPastMonth(1)) ? getPastMonth(1) : (months[0] ?? '')},
    onSubmit: async ({month}) => {
      const run = await dispatch(createPayrollRun(month));
      onClose();
      onCreated(run);
    },
  });

  return (
    <Sheet
      title="New payroll"
      onClose={onClose}
      footer={<Button label="Calculate salaries" onPress={handleSubmit} />}>
      <Form form={form}>
        <SelectField
          name="month"
          label="Month"
          hint="It stays a draft until you finalise it."
          options={months.map(value => ({value, label: formatPayMonth(value)}))}
          isRequired
        />
      </Form>
    </Sheet>
  );
};

export default NewRunSheet;
