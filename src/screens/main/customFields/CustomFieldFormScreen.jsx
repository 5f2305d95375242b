import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import ChoiceField from '../../../components/forms/ChoiceField';
import FormScreen from '../../../components/forms/FormScreen';
import SelectField from '../../../components/forms/SelectField';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import HistoryLink from '../../../components/records/HistoryLink';
import {requireRecord} from '../../../components/requireRecord';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createCustomField, updateCustomField} from '../../../redux/operations/customFields';
import {selectCustomField, selectCustomFields} from '../../../redux/selectors/customFields';
import {findDuplicateRecord, toDefinitionOptions} from '../../../utils/collections';
import {
  CUSTOM_FIELD_ENTITIES,
  CUSTOM_FIELD_TYPES,
  MAX_CUSTOM_FIELD_COUNT,
} from '../../../utils/customFields';
import {DOCUMENT_KINDS} from '../../../utils/documentKinds';
import {joinDetails} from '../../../utils/text';
import {MAX_LENGTHS} from '../../../utils/validation';
import {toFieldBody, toFieldFormValues, validateOptions} from './customFieldFormValues';

const CustomFieldFormScreen = ({route}) => {
  const customFieldId = route.params?.customFieldId;
  const field = useSelector(state => selectCustomField(state, customFieldId));
  const allFields = useSelector(selectCustomFields);
  const editor = useRecordForm({
    record: field,
    toFormValues: toFieldFormValues,
    toBody: toFieldBody,
    buildCreate: createCustomField,
    buildUpdate: updateCustomField,
    successMessage: 'Field saved',
  });
  const {control} = editor.form;
  const [id, entity, type] = useWatch({control, name: ['id', 'entity', 'type']});
  const {label: entityLabel, printHint} = CUSTOM_FIELD_ENTITIES[entity];
  const otherFields = allFields.filter(other => other.entity === entity && other.id !== id);

  const validateEntity = () =>
    otherFields.length >= MAX_CUSTOM_FIELD_COUNT
      ? `${entityLabel} can have at most ${MAX_CUSTOM_FIELD_COUNT} custom fields.`
      : undefined;

  const validateLabel = (label, {is_retired}) => {
    const activeFields = otherFields.filter(other => !other.is_retired);
    return findDuplicateRecord(activeFields, {id, label}, 'label') && !is_retired
      ? 'There is already a field with this name.'
      : undefined;
  };

  return (
    <FormScreen
      title={field ? 'Edit field' : 'New field'}
      subtitle={field && joinDetails(entityLabel, CUSTOM_FIELD_TYPES[type].label)}
      editor={editor}
      saveLabel="Save field">
      {!field && (
        <SelectField
          name="entity"
          label="Add to"
          options={toDefinitionOptions(CUSTOM_FIELD_ENTITIES)}
          hint="Everyone who can see a record can see this field on it."
          validate={validateEntity}
        />
      )}
      <TextField
        name="label"
        label="Field name"
        maxLength={MAX_LENGTHS.code}
        validate={validateLabel}
        isRequired
      />
      {!field && (
        <ChoiceField
          name="type"
          label="Type"
          options={toDefinitionOptions(CUSTOM_FIELD_TYPES)}
          hint="The type cannot be changed later."
        />
      )}
      {type === 'select' && (
        <TextField
          name="options"
          label="Choices"
          hint="One on each line. Records keep a choice that you remove."
          maxLength={MAX_LENGTHS.longText}
          validate={validateOptions}
          multiline
          isRequired
        />
      )}
      {entity === 'documents' && (
        <ChoiceField
          name="document_kinds"
          label="Only on"
          options={toDefinitionOptions(DOCUMENT_KINDS)}
          hint="With none chosen, the field is on all of them."
        />
      )}
      <SwitchField name="is_required" label="Required" hint="The form is not saved without it." />
      {printHint && <SwitchField name="is_printed" label="Print on PDFs" hint={printHint} />}
      {field && (
        <SwitchField
          name="is_retired"
          label="Retired"
          hint="The field leaves forms and PDFs. Records and reports keep its values."
        />
      )}
      {field && <HistoryLink record={field} />}
    </FormScreen>
  );
};

export default requireRecord(CustomFieldFormScreen, {
  title: 'Edit field',
  idParam: 'customFieldId',
  selectRecord: selectCustomField,
});
