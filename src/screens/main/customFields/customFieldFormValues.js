import {CUSTOM_FIELD_ENTITIES} from '../../../utils/customFields';
import {MAX_LENGTHS} from '../../../utils/validation';

const MAX_OPTION_COUNT = 100;

const NEW_FIELD = {
  entity: 'items',
  label: '',
  type: 'text',
  options: [],
  document_kinds: [],
  is_required: false,
  is_printed: false,
  is_retired: false,
};

const splitOptions = text =>
  text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);

export const validateOptions = text => {
  const options = splitOptions(text);
  if (options.length > MAX_OPTION_COUNT) {
    return `Enter at most ${MAX_OPTION_COUNT} choices.`;
  }
  if (options.some(option => option.length > MAX_LENGTHS.code)) {
    return `Use at most ${MAX_LENGTHS.code} characters for each choice.`;
  }
  const uniqueOptions = new Set(options.map(option => option.toLowerCase()));
  return uniqueOptions.size < options.length ? 'Each choice can be listed once.' : undefined;
};

export const toFieldFormValues = (field = NEW_FIELD) => ({
  ...field,
  options: field.options.join('\n'),
});

export const toFieldBody = values => ({
  entity: values.entity,
  label: values.label.trim(),
  type: values.type,
  options: values.type === 'select' ? splitOptions(values.options) : [],
  document_kinds: values.entity === 'documents' ? values.document_kinds : [],
  is_required: values.is_required,
  is_printed: values.is_printed && 'printHint' in CUSTOM_FIELD_ENTITIES[values.entity],
  is_retired: values.is_retired,
});
