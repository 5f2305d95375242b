import Columns from '../../../components/Columns';
import DateField from '../../../components/forms/DateField';
import {validatePeriod} from '../../../utils/hr';

const validateEndDate = (date, {start_date}) =>
  start_date ? validatePeriod(start_date, date) : undefined;

const PeriodFields = () => (
  <Columns>
    <DateField name="start_date" label="From" isRequired />
    <DateField name="end_date" label="To" validate={validateEndDate} isRequired />
  </Columns>
);

export default PeriodFields;
