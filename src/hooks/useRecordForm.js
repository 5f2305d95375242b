import {useRoute} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectActiveFields} from '../redux/selectors/customFields';
import {pickChangedFields} from '../utils/collections';
import {pickCustomChanges, toCustomFormValues} from '../utils/customFields';
import {generateId} from '../utils/ids';
import {useOperationForm} from './useOperationForm';

/**
 * The form of one master record: it creates without `record`, and otherwise sends only the fields
 * that the user changed, so that another device's edits to the other fields are kept.
 *
 * The route may pass `initialValues`, and a picker passes `newRecordId` to get the record back.
 *
 * @param {object} options
 * @param {string} [options.customFieldEntity] The `entity` of the form's `<CustomFields>`.
 * @param {(record?: object) => object} options.toFormValues
 * @param {(values: object) => object} options.toBody
 * @param {(body: object) => object} options.buildCreate
 * @param {(record: object, changedFields: object) => object} options.buildUpdate
 * @param {(values: object) => Promise<boolean>} [options.confirmSave]
 * @param {(id: string) => void} [options.onCreated] The default goes back.
 */
export const useRecordForm = ({
  record,
  customFieldEntity,
  toFormValues,
  toBody,
  buildCreate,
  buildUpdate,
  successMessage,
  confirmSave,
  onCreated,
}) => {
  const {initialValues, newRecordId} = useRoute().params ?? {};
  const customFields = useSelector(state => selectActiveFields(state, customFieldEntity));

  const getDefaultValues = () => ({
    id: record?.id ?? newRecordId ?? generateId(),
    originalBody: record ? toBody(toFormValues(record)) : null,
    originalCustom: record?.custom ?? {},
    ...toFormValues(record),
    custom: toCustomFormValues(customFields, record?.custom),
    ...initialValues,
  });

  const buildOperation = async values => {
    if (confirmSave && !(await confirmSave(values))) {
      return undefined;
    }
    const {id, originalBody, originalCustom, custom, ...fields} = values;
    const customChanges = pickCustomChanges(customFields, custom, originalCustom);
    const customBody = Object.keys(customChanges).length > 0 && {custom: customChanges};
    return record
      ? buildUpdate(record, {...pickChangedFields(toBody(fields), originalBody), ...customBody})
      : buildCreate({id, ...toBody(fields), ...customBody});
  };

  const opensNewRecord = onCreated && !record && !newRecordId;
  return useOperationForm({
    getDefaultValues,
    buildOperation,
    successMessage,
    onSaved: opensNewRecord ? values => onCreated(values.id) : undefined,
  });
};
