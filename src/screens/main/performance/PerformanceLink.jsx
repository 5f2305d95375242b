import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import {usePermission} from '../../../hooks/usePermission';
import {selectOwnEmployee} from '../../../redux/selectors/employees';
import {selectReviewsByEmployeeId} from '../../../redux/selectors/performance';
import {formatMeanRating, isSharedReview} from '../../../utils/performance';

/** Opens an employee's goals and reviews, for themselves and for those who review them. */
const PerformanceLink = ({employee}) => {
  const navigation = useNavigation();
  const isOwnRecord = useSelector(selectOwnEmployee) === employee;
  const canView = usePermission('performance.manage') || isOwnRecord;
  const review = useSelector(selectReviewsByEmployeeId).get(employee.id)?.find(isSharedReview);
  return (
    canView && (
      <RowGroup>
        <ListRow
          title="Goals and reviews"
          subtitle={review ? `Last rated ${formatMeanRating(review)}` : 'Not reviewed yet'}
          icon="star-outline"
          iconTone="warning"
          onPress={() => navigation.push('EmployeePerformance', {employeeId: employee.id})}
        />
      </RowGroup>
    )
  );
};

export default PerformanceLink;
