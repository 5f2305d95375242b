import ListRow from '../../../../components/ListRow';
import {
  countDaysBetween,
  formatDate,
  formatRelativeDate,
  getBusinessDate,
} from '../../../../utils/dates';
import {formatCount, formatMoney} from '../../../../utils/numberFormat';
import {isDebt} from '../../../../utils/openAmounts';
import {joinDetails} from '../../../../utils/text';

const describeStatus = openAmount => {
  if (!isDebt(openAmount)) {
    return {badge: {label: 'To allocate', tone: 'info'}};
  }
  const overdueDayCount = countDaysBetween(openAmount.due_date, getBusinessDate());
  return overdueDayCount > 0
    ? {badge: {label: `${formatCount(overdueDayCount, 'day')} late`, tone: 'danger'}}
    : {valueDetail: `Due ${formatDate(openAmount.due_date, 'D MMM')}`};
};

/** Returns the props of a ListRow, without an icon. */
export const describeOpenAmount = openAmount => ({
  title: openAmount.number,
  subtitle: joinDetails(
    openAmount.reference || openAmount.label,
    formatRelativeDate(openAmount.date),
  ),
  value: formatMoney(openAmount.outstanding),
  ...describeStatus(openAmount),
});

const OpenAmountRow = ({openAmount, ...rowProps}) => (
  <ListRow icon={openAmount.icon} {...describeOpenAmount(openAmount)} {...rowProps} />
);

export default OpenAmountRow;
