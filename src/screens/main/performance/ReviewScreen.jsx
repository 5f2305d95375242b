import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import FigureRow from '../../../components/FigureRow';
import MenuSections from '../../../components/MenuSections';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import OverflowMenu from '../../../components/OverflowMenu';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import SegmentedBar from '../../../components/charts/SegmentedBar';
import {useConfirmedSave} from '../../../hooks/useConfirmedSave';
import {deleteReview, shareReview} from '../../../redux/operations/performance';
import {selectUser} from '../../../redux/selectors/company';
import {selectEmployee} from '../../../redux/selectors/employees';
import {selectReview} from '../../../redux/selectors/performance';
import {
  CRITERION_LABELS,
  MAX_RATING,
  describeRecordPeriod,
  formatMeanRating,
  getReviewBadge,
  isSharedReview,
} from '../../../utils/performance';
import PerformanceFiguresCard from './PerformanceFiguresCard';
import {useCanManagePerformance} from './usePerformance';

const CommentCard = ({title, text}) =>
  text ? (
    <Card title={title}>
      <Text>{text}</Text>
    </Card>
  ) : null;

const RatingsCard = ({ratings}) => (
  <Card title="Ratings">
    {Object.entries(CRITERION_LABELS)
      .filter(([criterion]) => ratings[criterion])
      .map(([criterion, label]) => (
        <Stack key={criterion} gap="xs">
          <DetailLine label={label} value={`${ratings[criterion]} of ${MAX_RATING}`} />
          <SegmentedBar segments={[{fraction: ratings[criterion] / MAX_RATING}]} />
        </Stack>
      ))}
  </Card>
);

const ReviewScreen = ({navigation, route}) => {
  const {reviewId} = route.params;
  const review = useSelector(state => selectReview(state, reviewId));
  const employee = useSelector(state => selectEmployee(state, review?.employee_id));
  const reviewer = useSelector(state => selectUser(state, review?.reviewer_user_id));
  const canManage = useCanManagePerformance(review?.employee_id);
  const confirmAndSave = useConfirmedSave();

  if (!employee) {
    return <MissingRecordScreen title="Review" recordId={reviewId} />;
  }

  const handleShare = () =>
    confirmAndSave({
      title: `Share with ${employee.name}?`,
      message: 'They can read it in their app, and it can no longer be changed.',
      confirmLabel: 'Share',
      buildOperation: () => shareReview(review),
      successMessage: 'Review shared',
    });

  const handleDelete = async () => {
    const isDeleted = await confirmAndSave({
      title: 'Delete this draft?',
      message: 'Its ratings and comments are removed.',
      confirmLabel: 'Delete',
      isDestructive: true,
      buildOperation: () => deleteReview(review),
      successMessage: 'Draft deleted',
    });
    if (isDeleted) {
      navigation.goBack();
    }
  };

  const canEdit = canManage && !isSharedReview(review);
  const actions = [
    {
      label: 'Edit review',
      icon: 'pencil-outline',
      onPress: () => navigation.push('PerformanceReviewForm', {employeeId: employee.id, reviewId}),
    },
    {label: 'Delete draft', icon: 'delete-outline', isDestructive: true, onPress: handleDelete},
  ];
  const figures = [
    {label: 'Overall', value: formatMeanRating(review)},
    {label: 'Review', value: getReviewBadge(review).label},
  ];

  return (
    <Screen
      title={employee.name}
      subtitle={describeRecordPeriod(review)}
      actions={canEdit && <OverflowMenu actions={actions} />}
      header={<FigureRow figures={figures} isOnDark />}
      footer={canEdit && <Button label="Share with employee" onPress={handleShare} />}>
      <ScrollBody>
        <RecordSyncNotice recordId={review.id} />
        <RatingsCard ratings={review.ratings} />
        <PerformanceFiguresCard period={review} />
        <CommentCard title="What went well" text={review.strengths} />
        <CommentCard title="What to improve" text={review.improvements} />
        {reviewer && <Text variant="caption">Reviewed by {reviewer.name}</Text>}
        <MenuSections
          menu="recordSections"
          entity="performance_reviews"
          refType="performance_review"
          record={review}
        />
      </ScrollBody>
    </Screen>
  );
};

export default ReviewScreen;
