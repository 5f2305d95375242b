import {useSelector} from 'react-redux';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import DecimalField from '../../../components/forms/DecimalField';
import FormScreen from '../../../components/forms/FormScreen';
import HistoryLink from '../../../components/records/HistoryLink';
import {requireRecord} from '../../../components/requireRecord';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createReturnLimit, updateReturnLimit} from '../../../redux/operations/jobWorkSettings';
import {selectReturnLimit} from '../../../redux/selectors/jobCards';
import {toOptions} from '../../../utils/collections';
import {parseDecimal, toFieldText, toRequestDecimal} from '../../../utils/decimal';
import {GOODS_TYPE_LABELS} from '../../../utils/jobCards';

const MAX_MONTH_COUNT = 120;

const toFormValues = limit => ({
  goods_type: limit?.goods_type ?? 'inputs',
  effective_from: limit?.effective_from ?? '',
  month_count: toFieldText(limit?.month_count),
});

const validateMonthCount = text =>
  parseDecimal(text).gt(MAX_MONTH_COUNT) ? `Enter at most ${MAX_MONTH_COUNT}.` : undefined;

const ReturnLimitFormScreen = ({route}) => {
  const limit = useSelector(state => selectReturnLimit(state, route.params?.limitId));
  const editor = useRecordForm({
    record: limit,
    toFormValues,
    toBody: values => ({...values, month_count: Number(toRequestDecimal(values.month_count))}),
    buildCreate: createReturnLimit,
    buildUpdate: updateReturnLimit,
    successMessage: 'Time limit saved',
  });

  return (
    <FormScreen
      title="Job work time limit"
      subtitle={GOODS_TYPE_LABELS[limit?.goods_type]}
      editor={editor}
      saveLabel="Save limit">
      {!limit && (
        <>
          <ChoiceField
            name="goods_type"
            label="Type of goods"
            options={toOptions(GOODS_TYPE_LABELS)}
          />
          <DateField name="effective_from" label="For goods sent from" isRequired />
        </>
      )}
      <DecimalField
        name="month_count"
        label="Return within"
        format="integer"
        suffix="months"
        hint="Challans already made keep their limit."
        validate={validateMonthCount}
        isPositive
        isRequired
      />
      {limit && <HistoryLink record={limit} />}
    </FormScreen>
  );
};

export default requireRecord(ReturnLimitFormScreen, {
  title: 'Job work time limit',
  idParam: 'limitId',
  selectRecord: selectReturnLimit,
});
