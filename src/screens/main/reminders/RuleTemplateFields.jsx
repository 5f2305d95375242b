import {useWatch} from 'react-hook-form';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import TextField from '../../../components/forms/TextField';
import {renderTemplate, validateTemplate} from '../../../utils/reminders';
import {MAX_LENGTHS} from '../../../utils/validation';
import MessageCard from './MessageCard';

const RuleTemplateFields = ({rule: {kind, placeholders, default_templates}, form}) => {
  const [subject, body, smsText] = useWatch({
    control: form.control,
    name: ['subject_template', 'body_template', 'sms_template'],
  }).map(template => renderTemplate(template, placeholders));
  const fieldProps = {isRequired: true, validate: text => validateTemplate(text, placeholders)};
  const placeholderList = Object.keys(placeholders)
    .sort()
    .map(name => `{${name}}`)
    .join(', ');

  const handleReset = () =>
    Object.entries(default_templates).forEach(([name, template]) =>
      form.setValue(name, template, {shouldDirty: true, shouldValidate: true}),
    );

  return (
    <>
      <Section title="Wording" actionLabel="Use standard text" onAction={handleReset}>
        <Text variant="caption">Dhuri fills in {placeholderList}.</Text>
        <TextField name="subject_template" label="Subject" {...fieldProps} />
        <TextField
          name="body_template"
          label="Message"
          maxLength={MAX_LENGTHS.longText}
          rows={kind === 'payment' ? 13 : 3}
          multiline
          {...fieldProps}
        />
        <TextField
          name="sms_template"
          label="SMS text"
          hint="It must match the template registered with your SMS provider"
          maxLength={MAX_LENGTHS.note}
          rows={4}
          multiline
          {...fieldProps}
        />
      </Section>
      <Section title="Example">
        <MessageCard channel="email" subject={subject} body={body} />
        <MessageCard channel="sms" body={smsText} />
      </Section>
    </>
  );
};

export default RuleTemplateFields;
