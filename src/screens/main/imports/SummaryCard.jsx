import {useMemo} from 'react';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import FigureRow from '../../../components/FigureRow';
import {formatNumber} from '../../../utils/numberFormat';

/** The counts of an import, and the totals of the rows that it adds or updates. */
const SummaryCard = ({kind, summary}) => {
  const {changedRecords, addedCount, updatedCount, existingCount, problems} = summary;
  const totals = useMemo(
    () => (changedRecords.length > 0 && kind.listTotals ? kind.listTotals(changedRecords) : []),
    [kind, changedRecords],
  );
  return (
    <Card>
      <FigureRow
        figures={[
          {label: 'New', value: formatNumber(addedCount)},
          updatedCount > 0 && {label: 'Updated', value: formatNumber(updatedCount)},
          {label: 'Already here', value: formatNumber(existingCount)},
          {label: 'Problems', value: formatNumber(problems.length)},
        ]}
      />
      {totals.map(total => (
        <DetailLine key={total.label} {...total} />
      ))}
    </Card>
  );
};

export default SummaryCard;
