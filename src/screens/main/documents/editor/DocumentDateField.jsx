import {useSelector} from 'react-redux';
import DateField from '../../../../components/forms/DateField';
import {selectCompany} from '../../../../redux/selectors/company';
import {selectDocument} from '../../../../redux/selectors/documents';
import {formatDate} from '../../../../utils/dates';
import {NOTE_KINDS} from '../../../../utils/documentKinds';
import {isInLockedPeriod} from '../../../../utils/documents';

const DocumentDateField = ({header: {kind, source_doc_id}}) => {
  const company = useSelector(selectCompany);
  const source = useSelector(state => selectDocument(state, source_doc_id));

  const validateDate = date => {
    if (isInLockedPeriod({kind, date}, company)) {
      return `The books are locked up to ${formatDate(company.lock_date)}.`;
    }
    return NOTE_KINDS.has(kind) && source && date < source.date
      ? `A note cannot be dated before ${source.number}.`
      : undefined;
  };

  return <DateField name="date" label="Date" isRequired validate={validateDate} />;
};

export default DocumentDateField;
