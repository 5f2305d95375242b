import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import ChoiceField from '../../../components/forms/ChoiceField';
import DecimalField from '../../../components/forms/DecimalField';
import FormScreen from '../../../components/forms/FormScreen';
import RemoveRecordButton from '../../../components/forms/RemoveRecordButton';
import TextField from '../../../components/forms/TextField';
import {requireRecord} from '../../../components/requireRecord';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createGoal, deleteGoal, updateGoal} from '../../../redux/operations/performance';
import {selectGoal} from '../../../redux/selectors/performance';
import {toDefinitionOptions, toOptions} from '../../../utils/collections';
import {getBusinessDate, getMonthEnd, getMonthStart} from '../../../utils/dates';
import {toFieldText, toRequestDecimal} from '../../../utils/decimal';
import {GOAL_METRICS} from '../../../utils/performance';
import {withEmployee} from '../hr/withEmployee';
import PeriodFields from './PeriodFields';

const DEFAULT_MONTH_COUNT = 3;
const METRIC_OPTIONS = toDefinitionOptions(GOAL_METRICS);
const STATUS_OPTIONS = toOptions({open: 'Open', achieved: 'Achieved', missed: 'Missed'});

const toFormValues = (goal = {}) => ({
  title: goal.title ?? '',
  start_date: goal.start_date ?? getMonthStart(getBusinessDate()),
  end_date: goal.end_date ?? getMonthEnd(getBusinessDate(), DEFAULT_MONTH_COUNT - 1),
  metric: goal.metric ?? 'manual',
  target: toFieldText(goal.target),
  progress: toFieldText(goal.progress),
  status: goal.status ?? 'open',
});

const toBody = values => ({
  ...values,
  title: values.title.trim(),
  target: toRequestDecimal(values.target),
  progress: (values.metric === 'manual' && toRequestDecimal(values.progress)) || '0',
});

const GoalFormScreen = ({route, employee}) => {
  const {goalId} = route.params;
  const goal = useSelector(state => selectGoal(state, goalId));
  const editor = useRecordForm({
    record: goal,
    toFormValues,
    toBody,
    buildCreate: body => createGoal({...body, employee_id: employee.id}),
    buildUpdate: updateGoal,
    successMessage: 'Goal saved',
  });
  const metric = useWatch({control: editor.form.control, name: 'metric'});
  const {unit, isLimit} = GOAL_METRICS[metric];

  const removeButton = goal && (
    <RemoveRecordButton
      label="Remove goal"
      title="Remove this goal?"
      message={`${employee.name} will no longer see it.`}
      editor={editor}
      buildOperation={() => deleteGoal(goal)}
    />
  );

  return (
    <FormScreen
      title={goal ? 'Edit goal' : 'New goal'}
      subtitle={employee.name}
      actions={removeButton}
      editor={editor}
      saveLabel="Save goal">
      <TextField name="title" label="Goal" isRequired />
      <ChoiceField name="metric" label="Measured by" options={METRIC_OPTIONS} />
      <DecimalField
        name="target"
        label={isLimit ? 'At most' : 'Target'}
        format={unit === '%' ? 'percent' : 'quantity'}
        isRequired
      />
      {metric === 'manual' && <DecimalField name="progress" label="So far" format="quantity" />}
      <PeriodFields />
      {goal && <ChoiceField name="status" label="Result" options={STATUS_OPTIONS} />}
    </FormScreen>
  );
};

export default requireRecord(withEmployee(GoalFormScreen), {
  title: 'Goal',
  idParam: 'goalId',
  selectRecord: selectGoal,
});
