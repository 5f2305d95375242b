import FigureRow from '../../../../components/FigureRow';
import {usePermission} from '../../../../hooks/usePermission';
import {formatCompactMoney, formatNumber} from '../../../../utils/numberFormat';

/** `totals` is a location count, or the result of `estimateCountTotals`. */
const CountFigures = ({totals}) => {
  const canViewCost = usePermission('stock.view_cost');
  const figures = [
    {label: 'Match', value: formatNumber(totals.line_count - totals.variance_count)},
    {label: 'Differ', value: formatNumber(totals.variance_count)},
    canViewCost && {label: 'Short', value: formatCompactMoney(totals.shortage_value)},
    canViewCost && {label: 'Extra', value: formatCompactMoney(totals.surplus_value)},
  ];
  return <FigureRow figures={figures} isOnDark />;
};

export default CountFigures;
