import {StyleSheet} from 'react-native';
import Card from '../../../../components/Card';
import FigureRow from '../../../../components/FigureRow';
import FittedText from '../../../../components/FittedText';
import Stack from '../../../../components/Stack';
import StatusBadge from '../../../../components/StatusBadge';
import SegmentedBar from '../../../../components/charts/SegmentedBar';
import {chartColors} from '../../../../theme';
import {formatRelativeDate} from '../../../../utils/dates';
import {calculateFraction} from '../../../../utils/decimal';
import {SETTLED_KINDS} from '../../../../utils/documentKinds';
import {DEADLINE_LABELS, getDocumentBadge} from '../../../../utils/documentLabels';
import {
  getDeadline,
  getOutstandingAmount,
  getTotalAfterTds,
  isIssued,
  isPriced,
} from '../../../../utils/documents';
import {formatCount, formatRate} from '../../../../utils/numberFormat';

const SummaryCard = ({document}) => {
  const deadline = getDeadline(document);
  const showsSettlement =
    SETTLED_KINDS.has(document.kind) && isIssued(document) && isPriced(document);
  const settledFraction =
    showsSettlement && calculateFraction(document.settled_amount, getTotalAfterTds(document));
  const figures = [
    {label: 'Date', value: formatRelativeDate(document.date)},
    deadline && {label: DEADLINE_LABELS[document.kind], value: formatRelativeDate(deadline)},
    showsSettlement && {label: 'Outstanding', value: formatRate(getOutstandingAmount(document))},
    !showsSettlement &&
      isPriced(document) && {
        label: document.lines.length === 1 ? 'Item' : 'Items',
        value: String(document.lines.length),
      },
  ];

  return (
    <Card>
      <Stack isRow style={styles.headline}>
        <FittedText variant="display" style={styles.total}>
          {isPriced(document)
            ? formatRate(document.total)
            : formatCount(document.lines.length, 'item')}
        </FittedText>
        <StatusBadge {...getDocumentBadge(document)} />
      </Stack>
      {showsSettlement && (
        <SegmentedBar segments={[{fraction: settledFraction, color: chartColors.green}]} />
      )}
      <FigureRow figures={figures} />
    </Card>
  );
};

const styles = StyleSheet.create({
  headline: {flexWrap: 'wrap', justifyContent: 'space-between'},
  total: {maxWidth: '100%'},
});

export default SummaryCard;
