import RecordRow from '../../../components/RecordRow';
import {
  findDueBadge,
  formatJobNumber,
  getCardStatusBadge,
  isCardOpen,
  isOutward,
  listItemBalances,
} from '../../../utils/jobCards';
import {formatCount, formatNumber, formatQuantity} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';

const describeProgress = card => {
  const balances = listItemBalances(card);
  if (balances.length !== 1) {
    return balances.length > 1 ? formatCount(balances.length, 'item') : undefined;
  }
  const [{materialQty, returnedQty, uom}] = balances;
  const total = formatQuantity(materialQty, uom);
  return isCardOpen(card) && returnedQty.gt(0) ? `${formatNumber(returnedQty)} of ${total}` : total;
};

const JobCardRow = ({card, ...rowProps}) => {
  return (
    <RecordRow
      recordId={card.id}
      title={card.party_name}
      subtitle={joinDetails(card.process, formatJobNumber(card), !isOutward(card) && 'Inward')}
      value={describeProgress(card)}
      badge={findDueBadge(card) ?? getCardStatusBadge(card)}
      {...rowProps}
    />
  );
};

export default JobCardRow;
