import {useForm, useWatch} from 'react-hook-form';
import Button from '../../../components/Button';
import Divider from '../../../components/Divider';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import Form from '../../../components/forms/Form';
import QuantityStepper from '../../../components/forms/QuantityStepper';
import SwitchField from '../../../components/forms/SwitchField';
import {useSuggestedValue} from '../../../hooks/useSuggestedValue';
import {clampToZero, parseDecimal, sumDecimals, toDecimal} from '../../../utils/decimal';
import {formatQuantity} from '../../../utils/numberFormat';
import {getCountedQty} from '../../../utils/workOrders';

const toCounts = ({good_qty, rejected_qty, is_correction}) => {
  const toSignedQty = text =>
    toDecimal(parseDecimal(text))
      .times(is_correction ? -1 : 1)
      .toFixed();
  return {good_qty: toSignedQty(good_qty), rejected_qty: toSignedQty(rejected_qty)};
};

/** On finishing, Good starts as what reached the operation and is neither counted nor rejected. */
const FinalGoodQtyField = ({order, operation, ...props}) => {
  const rejectedQty = parseDecimal(useWatch({name: 'rejected_qty'}));
  const earlierRejects = order.operations
    .slice(0, operation.position)
    .map(each => each.rejected_qty);
  const otherQty = sumDecimals([getCountedQty(operation), rejectedQty, ...earlierRejects]);
  useSuggestedValue('good_qty', clampToZero(toDecimal(order.qty).minus(otherQty)).toFixed());

  return <QuantityStepper {...props} />;
};

/** Adds good and rejected pieces to an operation. With `isFinishing`, both may be zero. */
const CountSheet = ({order, operation, isFinishing, onSave, onClose}) => {
  const uncountedQty = clampToZero(toDecimal(order.qty).minus(getCountedQty(operation)));
  const remainder = `${formatQuantity(uncountedQty, order.uom)} left to count`;
  const form = useForm({
    defaultValues: {
      good_qty: isFinishing ? '' : '0',
      rejected_qty: '0',
      is_correction: false,
    },
  });

  const validateCounts = (_, values) => {
    const counts = toCounts(values);
    const totalQty = sumDecimals(Object.values(counts));
    if (totalQty.gt(uncountedQty)) {
      return `Only ${remainder}.`;
    }
    if (Object.keys(counts).some(name => toDecimal(operation[name]).plus(counts[name]).lt(0))) {
      return 'That takes off more than was counted.';
    }
    return totalQty.eq(0) && !isFinishing ? 'Enter a good or a rejected count.' : undefined;
  };

  const goodProps = {
    name: 'good_qty',
    label: 'Good',
    caption: 'Good',
    isPositive: false,
    validate: validateCounts,
  };

  const handleSave = form.handleSubmit(async values => {
    if (await onSave(toCounts(values))) {
      onClose();
    }
  });

  return (
    <Sheet
      title={`${isFinishing ? 'Finish' : 'Count'} ${operation.process}`}
      footer={
        <Button label={isFinishing ? 'Finish operation' : 'Save count'} onPress={handleSave} />
      }
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}>
      <Text color="secondaryText">{`Enter what was made since the last count. ${remainder}.`}</Text>
      <Form form={form}>
        {isFinishing ? (
          <FinalGoodQtyField order={order} operation={operation} {...goodProps} />
        ) : (
          <QuantityStepper {...goodProps} />
        )}
        <Divider isInset={false} />
        <QuantityStepper
          name="rejected_qty"
          label="Rejected"
          caption="Rejected"
          isPositive={false}
        />
        {!isFinishing && getCountedQty(operation).gt(0) && (
          <SwitchField
            name="is_correction"
            label="Take these off"
            hint="Corrects a count that was too high"
          />
        )}
      </Form>
    </Sheet>
  );
};

export default CountSheet;
