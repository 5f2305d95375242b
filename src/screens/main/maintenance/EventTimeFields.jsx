import Columns from '../../../components/Columns';
import DateField from '../../../components/forms/DateField';
import {getCurrentTimestamp} from '../../../utils/clock';
import {formatTimestamp} from '../../../utils/dates';
import {countMinutesBetween, toEventTimestamp} from '../../../utils/maintenance';

/** The `date` and `time` of `toEventTimeValues`, from `earliestTimestamp` up to now. */
const EventTimeFields = ({label, earliestTimestamp}) => {
  const validateTime = (_, values) => {
    const eventTime = Date.parse(toEventTimestamp(values));
    if (eventTime < Date.parse(earliestTimestamp)) {
      return `Choose a time after ${formatTimestamp(earliestTimestamp)}.`;
    }
    return countMinutesBetween(getCurrentTimestamp(), eventTime) > 0
      ? 'This time is still to come.'
      : undefined;
  };

  return (
    <Columns>
      <DateField name="date" label={`${label} on`} isRequired />
      <DateField name="time" label={`${label} at`} mode="time" validate={validateTime} isRequired />
    </Columns>
  );
};

export default EventTimeFields;
