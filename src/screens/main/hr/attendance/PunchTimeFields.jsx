import Columns from '../../../../components/Columns';
import DateField from '../../../../components/forms/DateField';

const validateOutTime = (time, {in_time}) => {
  if (!in_time) {
    return 'Enter the in time too.';
  }
  return time === in_time ? 'This is the same as the in time.' : undefined;
};

/** Edits `in_time` and `out_time` as "HH:mm". */
const PunchTimeFields = ({isRequired}) => (
  <Columns>
    <DateField name="in_time" label="In" mode="time" isRequired={isRequired} />
    <DateField name="out_time" label="Out" mode="time" validate={validateOutTime} />
  </Columns>
);

export default PunchTimeFields;
