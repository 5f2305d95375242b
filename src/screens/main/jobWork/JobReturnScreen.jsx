import DecimalField from '../../../components/forms/DecimalField';
import FormScreen from '../../../components/forms/FormScreen';
import SwitchField from '../../../components/forms/SwitchField';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {usePermission} from '../../../hooks/usePermission';
import {recordJobReturn} from '../../../redux/operations/jobReturns';
import {selectOrderJobCards} from '../../../redux/selectors/jobCards';
import {selectWorkOrder} from '../../../redux/selectors/workOrders';
import {showErrorToast} from '../../../services/toasts';
import {toRequestDecimal} from '../../../utils/decimal';
import {generateId} from '../../../utils/ids';
import {
  describeCard,
  getDirectionTerms,
  getProcessedQty,
  isCardOpen,
  isOutward,
  listItemBalances,
  listOutstandingBalances,
} from '../../../utils/jobCards';
import ChallanFields from './ChallanFields';
import JobCardLoader from './JobCardLoader';
import NextCardField from './NextCardField';
import ReturnLineFields from './ReturnLineFields';
import {
  buildChallanFormValues,
  buildReturnLineValues,
  toChallanBody,
  toReturnLines,
} from './challanFormValues';

/** Material comes back as its work order's item, as it did last time, or unchanged. */
const buildLineValues = (card, order) =>
  Object.fromEntries(
    listOutstandingBalances(card).map(({itemId}) => {
      const lastLine = card.in_lines.findLast(
        line => line.source_item_id === itemId && Number(line.consumed_qty) > 0,
      );
      return [itemId, buildReturnLineValues((order ?? lastLine)?.item_id ?? itemId)];
    }),
  );

const findNextOperationCard = (state, card, order) => {
  const index = order?.operations.findIndex(({id}) => id === card.operation_id);
  const operation = order?.operations[index + 1];
  return (
    operation &&
    selectOrderJobCards(state, order.id).find(
      other => other.operation_id === operation.id && isCardOpen(other),
    )
  );
};

const JobReturnForm = ({navigation, card, state, isOnward}) => {
  const order = selectWorkOrder(state, card.work_order_id);
  const canInspect = usePermission('qc.create');
  const canViewCost = usePermission('stock.view_cost');

  const buildOperation = values => {
    const lines = toReturnLines(values.lines);
    if (isOnward && !lines.some(line => Number(line.qty) > 0)) {
      return showErrorToast('Enter the accepted quantity that goes on.');
    }
    const body = {
      ...toChallanBody(values),
      lines,
      next_taxable_value: toRequestDecimal(values.next_taxable_value),
      opensInspection: undefined,
    };
    return lines.length > 0
      ? recordJobReturn(state, card, body)
      : showErrorToast('Enter at least one quantity.');
  };

  const handleSaved = ({opensInspection, lines}) => {
    if (!opensInspection) {
      return navigation.goBack();
    }
    const itemId = toReturnLines(lines).find(line => getProcessedQty(line).gt(0))?.item_id;
    return navigation.replace('QcInspectionForm', {refType: 'job_card', refId: card.id, itemId});
  };

  const editor = useOperationForm({
    getDefaultValues: () => ({
      ...buildChallanFormValues(card),
      lines: buildLineValues(card, order),
      next_job_card_id: (isOnward && findNextOperationCard(state, card, order)?.id) || null,
      next_challan_id: generateId(),
      next_taxable_value: '',
      opensInspection: false,
    }),
    buildOperation,
    successMessage: `Material ${isOnward ? 'sent on' : getDirectionTerms(card).returnLabel.toLowerCase()}`,
    onSaved: handleSaved,
  });
  const balances = listItemBalances(card).filter(
    ({itemId}) => editor.form.getValues().lines[itemId],
  );

  return (
    <FormScreen
      title={isOnward ? 'Send onward' : getDirectionTerms(card).returnAction}
      subtitle={describeCard(card)}
      editor={editor}
      saveLabel="Save challan">
      {isOnward && <NextCardField state={state} card={card} />}
      {balances.map((balance, index) => (
        <ReturnLineFields
          key={balance.itemId}
          balance={balance}
          isCounted={!order || index === 0}
          order={order}
        />
      ))}
      {isOnward && (
        <DecimalField
          name="next_taxable_value"
          label="Challan value"
          format="money"
          hint={canViewCost ? 'Blank uses your cost' : 'Of what goes on, without GST'}
          isPositive
          isRequired={!canViewCost}
        />
      )}
      <ChallanFields card={card} isReceipt={isOutward(card) && !isOnward} />
      {canInspect && <SwitchField name="opensInspection" label="Fill in a QC checklist next" />}
    </FormScreen>
  );
};

const JobReturnScreen = ({navigation, route}) => (
  <JobCardLoader route={route}>
    {(card, state) => (
      <JobReturnForm
        navigation={navigation}
        card={card}
        state={state}
        isOnward={route.params.isOnward}
      />
    )}
  </JobCardLoader>
);

export default JobReturnScreen;
