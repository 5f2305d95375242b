import Columns from '../../../components/Columns';
import FormScreen from '../../../components/forms/FormScreen';
import StoreField from '../../../components/pickers/StoreField';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {consumeJobMaterial, recordJobMaterial} from '../../../redux/operations/jobMaterials';
import {selectWorkOrder} from '../../../redux/selectors/workOrders';
import {showErrorToast} from '../../../services/toasts';
import {toRequestDecimal} from '../../../utils/decimal';
import {describeCard, getTerms, isOutward, listItemBalances} from '../../../utils/jobCards';
import ChallanFields, {EntryDateField} from './ChallanFields';
import JobCardLoader from './JobCardLoader';
import MaterialLineFields, {buildMaterialLineValues} from './MaterialLineFields';
import {buildChallanFormValues, toChallanBody} from './challanFormValues';

const toRequestLine = values => ({
  ...values,
  qty: toRequestDecimal(values.qty),
  taxable_value: toRequestDecimal(values.taxable_value),
  batch_number: values.batch_number.trim(),
});

const JobMaterialForm = ({card, state, isConsumption}) => {
  const {materialAction, materialLabel} = getTerms(card);
  const title = isConsumption ? 'Use our material' : materialAction;
  const buildOperation = isConsumption ? consumeJobMaterial : recordJobMaterial;
  // A further lot is usually of the same items.
  const usualBalances = isConsumption ? [] : listItemBalances(card);
  const editor = useOperationForm({
    getDefaultValues: () => ({
      ...buildChallanFormValues(state, card),
      lines: usualBalances.map(({itemId}) => buildMaterialLineValues(itemId)),
    }),
    buildOperation: values => {
      const body = {...toChallanBody(state, values), lines: values.lines.map(toRequestLine)};
      return body.lines.length > 0
        ? buildOperation(state, card, body)
        : showErrorToast('Add at least one item.');
    },
    successMessage: `Material ${isConsumption ? 'used' : materialLabel.toLowerCase()}`,
  });

  return (
    <FormScreen
      title={title}
      subtitle={describeCard(card)}
      editor={editor}
      saveLabel={isConsumption ? 'Take from stock' : 'Save challan'}>
      <MaterialLineFields
        state={state}
        order={selectWorkOrder(state, card.work_order_id)}
        isOwnStock={isConsumption || isOutward(card)}
        hasValue={!isConsumption}
      />
      {isConsumption ? (
        <Columns>
          <EntryDateField />
          <StoreField name="location_id" label="From" branchId={card.branch_id} />
        </Columns>
      ) : (
        <ChallanFields card={card} isReceipt={!isOutward(card)} />
      )}
    </FormScreen>
  );
};

const JobMaterialScreen = ({route}) => (
  <JobCardLoader route={route}>
    {(card, state) => (
      <JobMaterialForm card={card} state={state} isConsumption={route.params.isConsumption} />
    )}
  </JobCardLoader>
);

export default JobMaterialScreen;
