import Columns from '../../../components/Columns';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import DateField from '../../../components/forms/DateField';
import DecimalField from '../../../components/forms/DecimalField';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import {REMINDER_KINDS, toDayOffsets, validateDayList} from '../../../utils/reminders';

const DAY_LIST_PROPS = {
  placeholder: 'Such as 3, 7',
  keyboardType: 'numbers-and-punctuation',
  validate: validateDayList,
};

const validateHasStep = (_, values) =>
  toDayOffsets(values).length === 0 ? 'Choose at least one day to send on.' : undefined;

const RuleScheduleFields = ({kind}) => {
  const {timing, isImmediate} = REMINDER_KINDS[kind];
  const timeField = <DateField name="send_time" label="Time of day" mode="time" isRequired />;

  return timing ? (
    <Section title="When">
      <Text color="secondaryText">{timing}.</Text>
      {!isImmediate && timeField}
    </Section>
  ) : (
    <Section title="When">
      <Columns>
        <TextField name="days_before" label="Days before due" {...DAY_LIST_PROPS} />
        <TextField name="days_after" label="Days after due" {...DAY_LIST_PROPS} />
      </Columns>
      <SwitchField name="is_sent_on_due_date" label="On the due date" validate={validateHasStep} />
      <Columns>
        <DecimalField
          name="repeat_days"
          label="Then repeat every"
          format="dayCount"
          suffix="days"
          placeholder="Never"
        />
        {timeField}
      </Columns>
    </Section>
  );
};

export default RuleScheduleFields;
