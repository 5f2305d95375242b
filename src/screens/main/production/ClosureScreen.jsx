import Notice from '../../../components/Notice';
import CollapsibleSection from '../../../components/forms/CollapsibleSection';
import FormScreen from '../../../components/forms/FormScreen';
import TextField from '../../../components/forms/TextField';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {cancelWorkOrder, completeWorkOrderShort} from '../../../redux/operations/workOrders';
import {selectWorkOrder} from '../../../redux/selectors/workOrders';
import {getCurrentTimestamp} from '../../../utils/clock';
import {formatNumber, formatQuantity} from '../../../utils/numberFormat';
import {MAX_LENGTHS} from '../../../utils/validation';
import {describeOrder, getShopFloorRejectedQty, getUninspectedQty} from '../../../utils/workOrders';
import {useOrderJobCards} from '../jobWork/useOrderJobCards';
import MaterialQuantityField from './MaterialQuantityField';
import WorkOrderLoader from './WorkOrderLoader';
import {buildBlankTexts, toMaterialLines} from './materialFormValues';

const describeCancellation = order =>
  getUninspectedQty(order).gt(0)
    ? 'The order closes for good, and the output waiting for QC is dropped.'
    : 'The order closes for good.';

const describeShortCompletion = order => {
  const ending = `The order ends at ${formatNumber(order.recorded_qty)} of ${formatQuantity(order.qty, order.uom)}`;
  return getUninspectedQty(order).gt(0) ? `${ending}, once QC is done.` : `${ending}.`;
};

const CANCELLATION = {
  title: 'Cancel work order',
  successMessage: 'Work order cancelled',
  buildOperation: cancelWorkOrder,
  describeConsequence: describeCancellation,
};

const SHORT_COMPLETION = {
  title: 'Complete short',
  successMessage: 'Production ended',
  buildOperation: completeWorkOrderShort,
  describeConsequence: describeShortCompletion,
};

const ClosureForm = ({order, getState, closure}) => {
  const {title, successMessage, buildOperation, describeConsequence} = closure;
  const {cancelUnusedCards} = useOrderJobCards(order);
  const editor = useOperationForm({
    getDefaultValues: () => ({reason: '', quantities: buildBlankTexts(order.materials)}),
    buildOperation: async ({reason, quantities}) => {
      await cancelUnusedCards(reason.trim());
      return buildOperation(getState(), selectWorkOrder(getState(), order.id), {
        reason: reason.trim(),
        losses: toMaterialLines(quantities),
        at: getCurrentTimestamp(),
      });
    },
    successMessage,
  });
  const unrecordedRejectQty = getShopFloorRejectedQty(order)
    .minus(order.rejected_qty)
    .minus(closure === CANCELLATION ? 0 : getUninspectedQty(order));

  return (
    <FormScreen title={title} subtitle={describeOrder(order)} editor={editor} saveLabel={title}>
      <Notice
        tone="warning"
        icon="alert-outline"
        message={`${describeConsequence(order)} Unused material goes back to the store.`}
      />
      {unrecordedRejectQty.gt(0) && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={`${formatQuantity(unrecordedRejectQty, order.uom)} rejected on the shop floor did not go through QC. Enter what they used under Spoiled material.`}
        />
      )}
      <TextField name="reason" label="Reason" maxLength={MAX_LENGTHS.note} isRequired multiline />
      {order.status !== 'planned' && (
        <CollapsibleSection title="Spoiled material" summary="Written off instead of returned">
          {order.materials.map(material => (
            <MaterialQuantityField key={material.id} material={material} />
          ))}
        </CollapsibleSection>
      )}
    </FormScreen>
  );
};

const ClosureScreen = ({route}) => {
  const closure = route.params.isCancellation ? CANCELLATION : SHORT_COMPLETION;
  return (
    <WorkOrderLoader title={closure.title} route={route}>
      {(order, getState) => <ClosureForm order={order} getState={getState} closure={closure} />}
    </WorkOrderLoader>
  );
};

export default ClosureScreen;
