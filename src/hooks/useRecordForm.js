import {useRoute} from '@react-navigation/native';
import {pickChangedFields} from '../utils/collections';
import {generateId} from '../utils/ids';
import {useOperationForm} from './useOperationForm';

/**
 * The form of one master record: it creates without `record`, and otherwise sends only the fields
 * that the user changed, so that another device's edits to the other fields are kept.
 *
 * The route may pass `initialValues`, and a picker passes `newRecordId` to get the record back.
 *
 * @param {object} options
 * @param {(record?: object) => object} options.toFormValues
 * @param {(values: object) => object} options.toBody
 * @param {(body: object) => object} options.buildCreate
 * @param {(record: object, changedFields: object) => object} options.buildUpdate
 * @param {(values: object) => Promise<boolean>} [options.confirmSave]
 * @param {(id: string) => void} [options.onCreated] The default goes back.
 */
export const useRecordForm = ({
  record,
  toFormValues,
  toBody,
  buildCreate,
  buildUpdate,
  successMessage,
  confirmSave,
  onCreated,
}) => {
  const {initialValues, newRecordId} = useRoute().params ?? {};

  const getDefaultValues = () => ({
    id: record?.id ?? newRecordId ?? generateId(),
    originalBody: record ? toBody(toFormValues(record)) : null,
    ...toFormValues(record),
    ...initialValues,
  });

  const buildOperation = async values => {
    if (confirmSave && !(await confirmSave(values))) {
      return undefined;
    }
    const {id, originalBody, ...fields} = values;
    return record
      ? buildUpdate(record, pickChangedFields(toBody(fields), originalBody))
      : buildCreate({id, ...toBody(fields)});
  };

  const opensNewRecord = onCreated && !record && !newRecordId;
  return useOperationForm({
    getDefaultValues,
    buildOperation,
    successMessage,
    onSaved: opensNewRecord ? values => onCreated(values.id) : undefined,
  });
};
