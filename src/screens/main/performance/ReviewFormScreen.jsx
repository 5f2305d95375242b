import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Section from '../../../components/Section';
import ChoiceField from '../../../components/forms/ChoiceField';
import FormScreen from '../../../components/forms/FormScreen';
import TextField from '../../../components/forms/TextField';
import {requireRecord} from '../../../components/requireRecord';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createReview, updateReview} from '../../../redux/operations/performance';
import {selectReview} from '../../../redux/selectors/performance';
import {selectAccess} from '../../../redux/selectors/session';
import {getBusinessDate, getMonthEnd, getMonthStart} from '../../../utils/dates';
import {validatePeriod} from '../../../utils/hr';
import {CRITERION_LABELS, MAX_RATING} from '../../../utils/performance';
import {MAX_LENGTHS} from '../../../utils/validation';
import {withEmployee} from '../hr/withEmployee';
import PerformanceFiguresCard from './PerformanceFiguresCard';
import PeriodFields from './PeriodFields';

const DEFAULT_MONTH_COUNT = 3;
const CRITERIA = Object.keys(CRITERION_LABELS);
const RATING_OPTIONS = Array.from({length: MAX_RATING}, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

const toFormValues = (review = {}) => ({
  start_date: review.start_date ?? getMonthStart(getBusinessDate(), -DEFAULT_MONTH_COUNT),
  end_date: review.end_date ?? getMonthEnd(getBusinessDate(), -1),
  ratings: Object.fromEntries(CRITERIA.map(name => [name, review.ratings?.[name] ?? ''])),
  strengths: review.strengths ?? '',
  improvements: review.improvements ?? '',
});

const ReviewFormScreen = ({navigation, route, employee}) => {
  const {reviewId} = route.params;
  const review = useSelector(state => selectReview(state, reviewId));
  const userId = useSelector(selectAccess).user_id;
  const editor = useRecordForm({
    record: review,
    toFormValues,
    toBody: values => values,
    buildCreate: body => createReview(userId, {...body, employee_id: employee.id}),
    buildUpdate: updateReview,
    successMessage: 'Review saved',
    onCreated: id => navigation.replace('PerformanceReview', {reviewId: id}),
  });
  const [start_date, end_date] = useWatch({
    control: editor.form.control,
    name: ['start_date', 'end_date'],
  });
  const hasValidPeriod = Boolean(start_date && end_date) && !validatePeriod(start_date, end_date);

  return (
    <FormScreen
      title={review ? 'Edit review' : 'New review'}
      subtitle={employee.name}
      editor={editor}
      saveLabel="Save draft">
      <PeriodFields />
      {hasValidPeriod && (
        <PerformanceFiguresCard period={{employee_id: employee.id, start_date, end_date}} />
      )}
      <Section title="Ratings, from 1 (poor) to 5 (excellent)">
        {CRITERIA.map(name => (
          <ChoiceField
            key={name}
            name={`ratings.${name}`}
            label={CRITERION_LABELS[name]}
            options={RATING_OPTIONS}
            isRequired
          />
        ))}
      </Section>
      <TextField
        name="strengths"
        label="What went well"
        maxLength={MAX_LENGTHS.longText}
        multiline
      />
      <TextField
        name="improvements"
        label="What to improve"
        maxLength={MAX_LENGTHS.longText}
        multiline
      />
    </FormScreen>
  );
};

export default requireRecord(withEmployee(ReviewFormScreen), {
  title: 'Review',
  idParam: 'reviewId',
  selectRecord: selectReview,
});
