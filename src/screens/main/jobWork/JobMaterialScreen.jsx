import Columns from '../../../components/Columns';
import FormScreen from '../../../components/forms/FormScreen';
import StoreField from '../../../components/pickers/StoreField';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {consumeJobMaterial, recordJobMaterial} from '../../../redux/operations/jobMaterials';
import {selectWorkOrder} from '../../../redux/selectors/workOrders';
import {showErrorToast} from '../../../services/toasts';
import {toRequestDecimal} from '../../../utils/decimal';
import {
  describeCard,
  getDirectionTerms,
  isOutward,
  listItemBalances,
} from '../../../utils/jobCards';
import ChallanFields, {EntryDateField} from './ChallanFields';
import JobCardLoader from './JobCardLoader';
import MaterialLineFields, {buildMaterialLineValues} from './MaterialLineFields';
import {buildChallanFormValues, toChallanBody} from './challanFormValues';
import {getUnsentQty} from './orderCardValues';

const toRequestLine = values => ({
  ...values,
  qty: toRequestDecimal(values.qty),
  taxable_value: toRequestDecimal(values.taxable_value),
  batch_number: values.batch_number.trim(),
});

/** A further lot is usually of the same items, and a work order's first of its first component. */
const buildDefaultLines = (card, order) => {
  const sentIds = listItemBalances(card).map(({itemId}) => itemId);
  const itemIds = order && sentIds.length === 0 ? [order.materials[0].item_id] : sentIds;
  return itemIds.map(itemId => {
    const material = order?.materials.find(({item_id}) => item_id === itemId);
    const qty = material && getUnsentQty(order, card, material);
    return buildMaterialLineValues(itemId, qty?.gt(0) ? qty.toFixed() : '');
  });
};

const JobMaterialForm = ({card, state, isConsumption}) => {
  const {materialAction, materialLabel} = getDirectionTerms(card);
  const title = isConsumption ? 'Use our material' : materialAction;
  const buildOperation = isConsumption ? consumeJobMaterial : recordJobMaterial;
  const order = selectWorkOrder(state, card.work_order_id);
  const editor = useOperationForm({
    getDefaultValues: () => ({
      ...buildChallanFormValues(card),
      lines: isConsumption ? [] : buildDefaultLines(card, order),
    }),
    buildOperation: values => {
      const body = {...toChallanBody(values), lines: values.lines.map(toRequestLine)};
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
        card={card}
        order={order}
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
