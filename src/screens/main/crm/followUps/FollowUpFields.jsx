import {useFormContext, useWatch} from 'react-hook-form';
import ChipGroup from '../../../../components/ChipGroup';
import Columns from '../../../../components/Columns';
import DateField from '../../../../components/forms/DateField';
import SelectField from '../../../../components/forms/SelectField';
import TextField from '../../../../components/forms/TextField';
import {getCurrentTimestamp} from '../../../../utils/clock';
import {addDays, getBusinessDate} from '../../../../utils/dates';
import {ACTIVITY_TYPE_OPTIONS} from '../../../../utils/leads';
import {toFollowUpBody} from './followUpFormValues';

const DAY_COUNTS_BY_LABEL = {Tomorrow: 1, '3 days': 3, '1 week': 7};
const TYPE_OPTIONS = ACTIVITY_TYPE_OPTIONS.filter(({value}) => value !== 'note');

const listDateOptions = () => [
  ...Object.entries(DAY_COUNTS_BY_LABEL).map(([label, dayCount]) => ({
    label,
    value: addDays(getBusinessDate(), dayCount),
  })),
  {label: 'None', value: ''},
];

/** Edits the values of `buildFollowUpValues`. */
const FollowUpFields = () => {
  const {setValue} = useFormContext();
  const date = useWatch({name: 'follow_up_date'});

  const validateTime = (_, values) =>
    toFollowUpBody(values).next_follow_up < getCurrentTimestamp()
      ? 'This time has passed.'
      : undefined;

  return (
    <>
      <ChipGroup
        label="When to follow up"
        options={listDateOptions()}
        value={date}
        onChange={value => setValue('follow_up_date', value, {shouldDirty: true})}
      />
      {date ? (
        <>
          <Columns>
            <DateField name="follow_up_date" label="Follow up on" />
            <DateField
              name="follow_up_time"
              label="Time"
              mode="time"
              validate={validateTime}
              isRequired
            />
          </Columns>
          <SelectField name="follow_up_type" label="Follow up by" options={TYPE_OPTIONS} />
          <TextField name="follow_up_note" label="What to do" placeholder="Ask about the samples" />
        </>
      ) : null}
    </>
  );
};

export default FollowUpFields;
