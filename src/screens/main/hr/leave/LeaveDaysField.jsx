import DecimalField from '../../../../components/forms/DecimalField';
import {parseDecimal} from '../../../../utils/decimal';

const MAX_LEAVE_DAYS = 366;

const validateDays = text => {
  const days = parseDecimal(text).abs();
  if (days.gt(MAX_LEAVE_DAYS)) {
    return 'This is more than a year.';
  }
  return days.mod(0.5).eq(0) ? undefined : 'Enter whole or half days.';
};

const LeaveDaysField = props => (
  <DecimalField format="quantity" suffix="days" validate={validateDays} {...props} />
);

export default LeaveDaysField;
