import {useSelector} from 'react-redux';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import ChoiceField from '../../../components/forms/ChoiceField';
import FormScreen from '../../../components/forms/FormScreen';
import SwitchField from '../../../components/forms/SwitchField';
import HistoryLink from '../../../components/records/HistoryLink';
import {requireRecord} from '../../../components/requireRecord';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {updateNotificationRule} from '../../../redux/operations/reminders';
import {selectRoles} from '../../../redux/selectors/company';
import {selectNotificationRule} from '../../../redux/selectors/reminders';
import {toDefinitionOptions, toRecordOptions} from '../../../utils/collections';
import {parseDecimal} from '../../../utils/decimal';
import {CHANNELS, REMINDER_KINDS, toDayOffsets, toScheduleFields} from '../../../utils/reminders';
import RuleScheduleFields from './RuleScheduleFields';
import RuleTemplateFields from './RuleTemplateFields';

const CHANNEL_OPTIONS = toDefinitionOptions(CHANNELS);

const toFormValues = (rule, roles) => ({
  ...toScheduleFields(rule.day_offsets),
  is_enabled: rule.is_enabled,
  repeat_days: rule.repeat_days > 0 ? String(rule.repeat_days) : '',
  send_time: rule.send_time.slice(0, 5),
  role_ids: rule.role_ids.filter(id => roles.some(role => role.id === id)),
  channels: rule.channels,
  subject_template: rule.subject_template,
  body_template: rule.body_template,
  sms_template: rule.sms_template,
});

const toBody = ({days_before, is_sent_on_due_date, days_after, repeat_days, ...fields}) => ({
  ...fields,
  day_offsets: toDayOffsets({days_before, is_sent_on_due_date, days_after}),
  repeat_days: Number(parseDecimal(repeat_days) ?? 0),
});

const NotificationRuleFormScreen = ({route}) => {
  const rule = useSelector(state => selectNotificationRule(state, route.params.ruleId));
  const roles = useSelector(selectRoles);
  const editor = useRecordForm({
    record: rule,
    toFormValues: record => toFormValues(record, roles),
    toBody,
    buildUpdate: updateNotificationRule,
    successMessage: 'Rule saved',
  });
  const {audience} = REMINDER_KINDS[rule.kind];

  return (
    <FormScreen title={rule.name} editor={editor} saveLabel="Save rule">
      <SwitchField name="is_enabled" label="Send automatically" />
      <RuleScheduleFields kind={rule.kind} />
      <Section title="To whom">
        {audience ? (
          <Text color="secondaryText">{audience}</Text>
        ) : (
          <ChoiceField name="role_ids" label="Roles" options={toRecordOptions(roles)} isRequired />
        )}
        {rule.kind === 'payment' ? (
          <ChoiceField name="channels" label="Send by" options={CHANNEL_OPTIONS} isRequired />
        ) : (
          <ChoiceField
            name="channels"
            label="Also send a copy by"
            hint="Only to people who have turned on copies in their notification settings"
            options={CHANNEL_OPTIONS}
          />
        )}
      </Section>
      <RuleTemplateFields rule={rule} form={editor.form} />
      <HistoryLink record={rule} />
    </FormScreen>
  );
};

export default requireRecord(NotificationRuleFormScreen, {
  title: 'Notification rule',
  idParam: 'ruleId',
  selectRecord: selectNotificationRule,
});
