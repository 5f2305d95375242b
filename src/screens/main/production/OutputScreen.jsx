import {useWatch} from 'react-hook-form';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import CollapsibleSection from '../../../components/forms/CollapsibleSection';
import FormScreen from '../../../components/forms/FormScreen';
import QuantityStepper from '../../../components/forms/QuantityStepper';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {recordOutput} from '../../../redux/operations/workOrders';
import {scaleBomQty} from '../../../utils/boms';
import {getCurrentTimestamp} from '../../../utils/clock';
import {parseDecimal, toRequestDecimal} from '../../../utils/decimal';
import {formatNumber, formatQuantity} from '../../../utils/numberFormat';
import {describeOrder, getUnrecordedQty, suggestOutputQty} from '../../../utils/workOrders';
import MaterialQuantityField from './MaterialQuantityField';
import WorkOrderLoader from './WorkOrderLoader';
import {buildBlankTexts, toMaterialLines} from './materialFormValues';

const ConsumptionFields = ({order}) => {
  const qty = parseDecimal(useWatch({name: 'qty'}));
  return (
    <CollapsibleSection
      title="Actual consumption"
      summary="Only where this lot differs from the BOM">
      {order.materials.map(material => (
        <MaterialQuantityField
          key={material.id}
          material={material}
          placeholder={formatNumber(
            scaleBomQty(qty, material.bom_qty, order.bom_output_qty, material.scrap_pct),
          )}
        />
      ))}
    </CollapsibleSection>
  );
};

const OutputForm = ({order}) => {
  const editor = useOperationForm({
    getDefaultValues: () => ({
      qty: suggestOutputQty(order).toFixed(),
      quantities: buildBlankTexts(order.materials),
    }),
    buildOperation: ({qty, quantities}) =>
      recordOutput(order, {
        qty: toRequestDecimal(qty),
        consumption: toMaterialLines(quantities),
        at: getCurrentTimestamp(),
      }),
    successMessage: 'Output recorded',
  });
  const unrecordedQty = getUnrecordedQty(order);
  const remainder = `${formatQuantity(unrecordedQty, order.uom)} left to make`;

  return (
    <FormScreen
      title="Record output"
      subtitle={describeOrder(order)}
      editor={editor}
      saveLabel="Send to QC">
      <Card>
        <QuantityStepper
          name="qty"
          caption={remainder}
          validate={text =>
            parseDecimal(text).gt(unrecordedQty) ? `Only ${remainder}.` : undefined
          }
        />
      </Card>
      <Notice
        icon="information-outline"
        message="Count good and rejected pieces together. QC separates them, uses up their material and puts the good ones into stock."
      />
      <ConsumptionFields order={order} />
    </FormScreen>
  );
};

const OutputScreen = ({route}) => (
  <WorkOrderLoader title="Record output" route={route}>
    {order => <OutputForm order={order} />}
  </WorkOrderLoader>
);

export default OutputScreen;
