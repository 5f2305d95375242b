import {useFormContext} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Columns from '../../../components/Columns';
import Notice from '../../../components/Notice';
import DecimalField from '../../../components/forms/DecimalField';
import FormScreen from '../../../components/forms/FormScreen';
import RepeatedFields from '../../../components/forms/RepeatedFields';
import TextField from '../../../components/forms/TextField';
import {requireRecord} from '../../../components/requireRecord';
import {useConfirm} from '../../../hooks/useConfirm';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {
  createQcTemplate,
  deleteQcTemplate,
  updateQcTemplate,
} from '../../../redux/operations/quality';
import {selectItem} from '../../../redux/selectors/items';
import {selectItemTemplate} from '../../../redux/selectors/quality';
import {showErrorToast} from '../../../services/toasts';
import {parseDecimal} from '../../../utils/decimal';
import {generateId} from '../../../utils/ids';
import {
  MAX_PARAMETER_COUNT,
  NEW_PARAMETER,
  toParameterBody,
  toParameterValues,
} from '../../../utils/quality';
import {MAX_LENGTHS} from '../../../utils/validation';

const ParameterFields = ({prefix}) => {
  const {getValues} = useFormContext();

  const validateUpperLimit = text =>
    parseDecimal(getValues(`${prefix}min_value`))?.gt(parseDecimal(text))
      ? 'This is below the minimum.'
      : undefined;

  return (
    <>
      <TextField
        name={`${prefix}name`}
        label="What to check"
        placeholder="Bore diameter"
        isRequired
      />
      <Columns gap="sm">
        <DecimalField name={`${prefix}min_value`} label="Minimum" format="measurement" isSigned />
        <DecimalField
          name={`${prefix}max_value`}
          label="Maximum"
          format="measurement"
          validate={validateUpperLimit}
          isSigned
        />
        <TextField
          name={`${prefix}unit`}
          label="Unit"
          maxLength={MAX_LENGTHS.code}
          autoCapitalize="none"
        />
      </Columns>
    </>
  );
};

const QcTemplateFormScreen = ({route}) => {
  const {itemId} = route.params;
  const item = useSelector(state => selectItem(state, itemId));
  const template = useSelector(state => selectItemTemplate(state, itemId));
  const confirm = useConfirm();

  const confirmRemoval = () =>
    confirm({
      title: 'Remove this checklist?',
      message: 'It has no checks left. Past inspections keep their results.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });

  const buildOperation = async ({id, isNew, params}) => {
    const body = {id, item_id: itemId, params: params.map(toParameterBody)};
    if (params.length === 0 && !isNew) {
      return (await confirmRemoval()) && deleteQcTemplate(item, body);
    }
    if (params.length === 0 || params.length > MAX_PARAMETER_COUNT) {
      return showErrorToast(`A checklist has 1 to ${MAX_PARAMETER_COUNT} checks.`);
    }
    return isNew ? createQcTemplate(item, body) : updateQcTemplate(item, body);
  };

  const editor = useOperationForm({
    getDefaultValues: () => ({
      id: template?.id ?? generateId(),
      isNew: !template,
      params: template?.params.map(toParameterValues) ?? [NEW_PARAMETER],
    }),
    buildOperation,
    successMessage: 'Checklist saved',
  });

  return (
    <FormScreen
      title="QC checklist"
      subtitle={item.name}
      editor={editor}
      saveLabel="Save checklist">
      <Notice
        icon="information-outline"
        message="Leave the limits empty for a check that is only pass or fail."
      />
      <RepeatedFields
        name="params"
        entryLabel="Check"
        addLabel="Add a check"
        newEntry={NEW_PARAMETER}>
        {prefix => <ParameterFields prefix={prefix} />}
      </RepeatedFields>
    </FormScreen>
  );
};

export default requireRecord(QcTemplateFormScreen, {
  title: 'QC checklist',
  idParam: 'itemId',
  selectRecord: selectItem,
});
