import RecordRow from '../../../components/RecordRow';
import {usePermission} from '../../../hooks/usePermission';
import {useQueuedRecordId} from '../../../hooks/useQueuedRecordId';
import {findDueBadge, isOutward} from '../../../utils/jobCards';
import {formatCount, formatRupees} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';

const JobWorkerRow = ({worker: {id, name, openCards, value, ageInDays}, ...rowProps}) => {
  const canViewCost = usePermission('stock.view_cost');
  const queuedRecordId = useQueuedRecordId({
    parties: party => party.id === id,
    job_cards: card => card.party_id === id && isOutward(card),
  });
  const overdueCount = openCards.filter(card => findDueBadge(card)?.tone === 'danger').length;

  return (
    <RecordRow
      recordId={queuedRecordId}
      icon="account-hard-hat-outline"
      title={name}
      subtitle={joinDetails(
        formatCount(openCards.length, 'open card'),
        ageInDays !== null && `oldest ${formatCount(ageInDays, 'day')}`,
      )}
      value={canViewCost ? formatRupees(value) : undefined}
      badge={overdueCount > 0 ? {label: `${overdueCount} overdue`, tone: 'danger'} : undefined}
      {...rowProps}
    />
  );
};

export default JobWorkerRow;
