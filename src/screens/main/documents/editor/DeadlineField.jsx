import DateField from '../../../../components/forms/DateField';
import {formatDate} from '../../../../utils/dates';
import {BILL_KINDS} from '../../../../utils/documentKinds';
import {DEADLINE_LABELS} from '../../../../utils/documentLabels';

const validateDeadline = (deadline, {date}) =>
  deadline < date ? "Choose a day on or after the document's date." : undefined;

/** The due date of a bill, or the promised date of an order. Other kinds have neither. */
const DeadlineField = ({header}) => {
  const isBill = BILL_KINDS.has(header.kind);
  return header.kind in DEADLINE_LABELS ? (
    <DateField
      name={isBill ? 'due_date' : 'promised_date'}
      label={DEADLINE_LABELS[header.kind]}
      placeholder={isBill ? formatDate(header.due_date) : 'None'}
      validate={validateDeadline}
    />
  ) : null;
};

export default DeadlineField;
