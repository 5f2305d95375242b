import {useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import Notice from '../../../components/Notice';
import OlderRecordsFooter from '../../../components/OlderRecordsFooter';
import RecordRow from '../../../components/RecordRow';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Section from '../../../components/Section';
import {useOlderRecords} from '../../../hooks/useOlderRecords';
import {
  selectGoalsByEmployeeId,
  selectReviewsByEmployeeId,
} from '../../../redux/selectors/performance';
import {buildRequest} from '../../../services/api/requests';
import {addDays, getBusinessDate} from '../../../utils/dates';
import {describeRecordPeriod, formatMeanRating, getReviewBadge} from '../../../utils/performance';
import {joinDetails} from '../../../utils/text';
import {withEmployee} from '../hr/withEmployee';
import GoalCard from './GoalCard';
import PerformanceFiguresCard from './PerformanceFiguresCard';
import {useCanManagePerformance} from './usePerformance';

const DAY_COUNT_OPTIONS = [
  {value: 30, label: '30 days'},
  {value: 90, label: '90 days'},
  {value: 365, label: '12 months'},
];

const EmployeePerformanceScreen = ({navigation, employee}) => {
  const goals = useSelector(selectGoalsByEmployeeId).get(employee.id) ?? [];
  const reviews = useSelector(selectReviewsByEmployeeId).get(employee.id) ?? [];
  const olderReviews = useOlderRecords(
    'performance_reviews',
    buildRequest('GET', '/performance-reviews', {query: {employee_id: employee.id}}),
  );
  const canManage = useCanManagePerformance(employee.id);
  const [dayCount, setDayCount] = useState(DAY_COUNT_OPTIONS[0].value);
  const today = getBusinessDate();

  const createFormOpener = (screen, params) =>
    canManage ? () => navigation.push(screen, {employeeId: employee.id, ...params}) : undefined;

  const renderReview = review => (
    <RecordRow
      key={review.id}
      title={formatMeanRating(review)}
      subtitle={describeRecordPeriod(review)}
      icon="star-outline"
      iconTone="warning"
      recordId={review.id}
      badge={getReviewBadge(review)}
      onPress={() => navigation.push('PerformanceReview', {reviewId: review.id})}
    />
  );

  return (
    <Screen title={employee.name} subtitle={joinDetails('Performance', employee.designation)}>
      <ScrollBody>
        <ChipGroup
          label="Period"
          options={DAY_COUNT_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
        <PerformanceFiguresCard
          period={{
            employee_id: employee.id,
            start_date: addDays(today, 1 - dayCount),
            end_date: today,
          }}
        />
        {!employee.user_id && (
          <Notice
            icon="account-question-outline"
            message="Shop floor output is counted for employees who have their own sign-in."
          />
        )}
        <Section
          title="Reviews"
          actionLabel="New review"
          onAction={createFormOpener('PerformanceReviewForm')}>
          {reviews.length > 0 ? (
            <RowGroup>{reviews.map(renderReview)}</RowGroup>
          ) : (
            <Notice icon="star-outline" message="No reviews yet." />
          )}
          <OlderRecordsFooter {...olderReviews} />
        </Section>
        <Section title="Goals" actionLabel="New goal" onAction={createFormOpener('GoalForm')}>
          {goals.map(goal => (
            <GoalCard
              key={goal.id}
              goal={goal}
              onPress={createFormOpener('GoalForm', {goalId: goal.id})}
            />
          ))}
          {goals.length === 0 && <Notice icon="flag-outline" message="No goals yet." />}
        </Section>
      </ScrollBody>
    </Screen>
  );
};

export default withEmployee(EmployeePerformanceScreen);
