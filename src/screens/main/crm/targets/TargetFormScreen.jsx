import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import Text from '../../../../components/Text';
import ChoiceField from '../../../../components/forms/ChoiceField';
import DecimalField from '../../../../components/forms/DecimalField';
import FormScreen from '../../../../components/forms/FormScreen';
import RemoveRecordButton from '../../../../components/forms/RemoveRecordButton';
import {requireRecord} from '../../../../components/requireRecord';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {deleteTarget, setTarget} from '../../../../redux/operations/targets';
import {selectUser} from '../../../../redux/selectors/company';
import {selectTarget} from '../../../../redux/selectors/targets';
import {ZERO, parseDecimal, toFieldText, toRequestDecimal} from '../../../../utils/decimal';
import {deriveTargetId} from '../../../../utils/ids';
import {formatCount, formatRupees} from '../../../../utils/numberFormat';
import {TARGET_SPANS, describeMonths, listMonths} from '../../../../utils/targets';

const MONTH_COUNT_OPTIONS = Object.values(TARGET_SPANS).map(({monthCount: value}) => ({
  value,
  label: formatCount(value, 'month'),
}));

const TargetSummary = ({period}) => {
  const [amount, monthCount] = useWatch({name: ['amount', 'month_count']});
  return (
    <Card>
      <DetailLine
        label={describeMonths(listMonths(period, monthCount))}
        value={formatRupees((parseDecimal(amount) ?? ZERO).times(monthCount))}
        isTotal
      />
      <Text variant="caption">This replaces any target already set for this period.</Text>
    </Card>
  );
};

/** Sets the monthly target of `userId` for `monthCount` months from `period`. */
const TargetFormScreen = ({route}) => {
  const {userId, period, monthCount} = route.params;
  const user = useSelector(state => selectUser(state, userId));
  const target = useSelector(state => selectTarget(state, deriveTargetId(userId, period)));
  const editor = useOperationForm({
    getDefaultValues: () => ({amount: toFieldText(target?.amount), month_count: monthCount}),
    buildOperation: ({amount, month_count}) =>
      setTarget(user, {user_id: userId, period, amount: toRequestDecimal(amount), month_count}),
    successMessage: 'Target saved',
  });

  const removeButton = target && monthCount === 1 && (
    <RemoveRecordButton
      label="Remove target"
      title="Remove this target?"
      message={`${user.name} will have no target for ${describeMonths([period])}.`}
      editor={editor}
      buildOperation={() => deleteTarget(user, target)}
    />
  );

  return (
    <FormScreen
      title="Set target"
      subtitle={user.name}
      actions={removeButton}
      editor={editor}
      saveLabel="Save target">
      <DecimalField
        name="amount"
        label="Target for each month"
        hint="Sales before GST"
        format="money"
        isPositive
        isRequired
      />
      <ChoiceField
        name="month_count"
        label={`From ${describeMonths([period])}, for`}
        options={MONTH_COUNT_OPTIONS}
      />
      <TargetSummary period={period} />
    </FormScreen>
  );
};

export default requireRecord(TargetFormScreen, {
  title: 'Set target',
  idParam: 'userId',
  selectRecord: selectUser,
});
