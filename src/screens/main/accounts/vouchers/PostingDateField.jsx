import {useSelector} from 'react-redux';
import DateField from '../../../../components/forms/DateField';
import {selectCompany} from '../../../../redux/selectors/company';
import {formatDate} from '../../../../utils/dates';

/** Edits `date`. It refuses a locked period here, so that offline work is not refused later. */
const PostingDateField = ({label = 'Date', earliestDate = '', validate, ...props}) => {
  const lockDate = useSelector(selectCompany).lock_date;

  const validateDate = date => {
    if (lockDate && date <= lockDate) {
      return `The books are locked up to ${formatDate(lockDate)}.`;
    }
    return date < earliestDate ? `Choose ${formatDate(earliestDate)} or later.` : validate?.(date);
  };

  return <DateField name="date" label={label} validate={validateDate} isRequired {...props} />;
};

export default PostingDateField;
