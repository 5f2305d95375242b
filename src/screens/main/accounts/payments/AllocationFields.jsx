import {useFieldArray, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import CheckRow from '../../../../components/CheckRow';
import Notice from '../../../../components/Notice';
import RowGroup from '../../../../components/RowGroup';
import ChoiceField from '../../../../components/forms/ChoiceField';
import DecimalField from '../../../../components/forms/DecimalField';
import {spacing} from '../../../../theme';
import {toOptions} from '../../../../utils/collections';
import {parseDecimal, sumDecimals} from '../../../../utils/decimal';
import {formatMoney, formatNumber} from '../../../../utils/numberFormat';
import {planAllocations} from '../../../../utils/openAmounts';
import {sumAllocations} from '../../../../utils/payments';
import OpenAmountRow, {describeOpenAmount} from './OpenAmountRow';

const MODE_LABELS = {oldest_first: 'Oldest first', manual: 'Choose'};

const AmountField = ({index, target, availableAmount, plannedAmount}) => {
  const validateAmount = (text, values) => {
    if (parseDecimal(text).gt(target.outstanding)) {
      return `Only ${formatMoney(target.outstanding)} is outstanding.`;
    }
    const typedTotal = sumDecimals(values.allocations.map(line => parseDecimal(line.amount)));
    return typedTotal.gt(availableAmount)
      ? `Only ${formatMoney(availableAmount)} can be allocated in all.`
      : undefined;
  };

  return (
    <View style={styles.amountField}>
      <DecimalField
        name={`allocations.${index}.amount`}
        label={`Amount for ${target.number}`}
        format="money"
        placeholder={formatNumber(plannedAmount)}
        validate={validateAmount}
        isPositive
      />
    </View>
  );
};

const ManualRows = ({targets, plan, availableAmount}) => {
  const {fields, append, remove} = useFieldArray({name: 'allocations', keyName: 'fieldKey'});

  const renderTarget = target => {
    const index = fields.findIndex(line => line.target_id === target.id);
    const isSelected = index >= 0;
    const handleToggle = () =>
      isSelected ? remove(index) : append({target_id: target.id, amount: ''}, {shouldFocus: false});
    return (
      <View key={target.id}>
        <CheckRow {...describeOpenAmount(target)} isChecked={isSelected} onPress={handleToggle} />
        {isSelected && (
          <AmountField
            key={fields[index].fieldKey}
            index={index}
            target={target}
            availableAmount={availableAmount}
            plannedAmount={plan.find(allocation => allocation.target === target)?.amount}
          />
        )}
      </View>
    );
  };

  return <RowGroup>{targets.map(renderTarget)}</RowGroup>;
};

const PlannedRow = ({allocation: {target, amount}}) => (
  <OpenAmountRow
    openAmount={target}
    value={formatMoney(amount)}
    badge={
      amount.eq(target.outstanding)
        ? {label: 'In full', tone: 'success'}
        : {label: `${formatMoney(target.outstanding.minus(amount))} left`, tone: 'warning'}
    }
  />
);

/** Edits `allocation_mode` and `allocations`, which `planAllocations` reads. */
const AllocationFields = ({targets, availableAmount, allowsAdvance}) => {
  const [mode, allocations] = useWatch({name: ['allocation_mode', 'allocations']});
  const plan = planAllocations(availableAmount, targets, {allocation_mode: mode, allocations});
  const remainder = availableAmount.minus(sumAllocations(plan));
  const options = toOptions(allowsAdvance ? {...MODE_LABELS, advance: 'Advance'} : MODE_LABELS);

  return (
    <>
      {targets.length > 0 && (
        <ChoiceField name="allocation_mode" label="Set against" options={options} />
      )}
      {mode === 'manual' ? (
        <ManualRows targets={targets} plan={plan} availableAmount={availableAmount} />
      ) : (
        <RowGroup>
          {plan.map(allocation => (
            <PlannedRow key={allocation.target.id} allocation={allocation} />
          ))}
        </RowGroup>
      )}
      {remainder.gt(0) && (
        <Notice
          tone="info"
          icon="information-outline"
          message={`${formatMoney(remainder)} stays on account, to allocate later.`}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  amountField: {paddingBottom: spacing.md, paddingHorizontal: spacing.lg},
});

export default AllocationFields;
