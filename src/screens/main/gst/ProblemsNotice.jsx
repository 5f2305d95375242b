import {useSelector} from 'react-redux';
import Notice from '../../../components/Notice';
import {selectPendingOps} from '../../../redux/selectors/queue';
import {formatCount} from '../../../utils/numberFormat';

const ProblemsNotice = ({query, onPress}) => {
  const pendingCount = useSelector(selectPendingOps).length;
  const problemCount = query.data?.row_count;

  return (
    <>
      {pendingCount > 0 && (
        <Notice
          tone="info"
          icon="cloud-upload-outline"
          message={`These figures leave out ${formatCount(pendingCount, 'change')} not yet synced.`}
        />
      )}
      {problemCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={`${formatCount(problemCount, 'thing')} to check before filing`}
          onPress={onPress}
        />
      )}
    </>
  );
};

export default ProblemsNotice;
