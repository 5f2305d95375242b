import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import MetricCard from '../../../components/MetricCard';
import {selectBranchFilter} from '../../../redux/selectors/company';
import {selectOpenOrdersByKind} from '../../../redux/selectors/homeFigures';
import {selectOutstandingTotals} from '../../../redux/selectors/openAmounts';
import {selectIsOffline} from '../../../redux/selectors/session';
import {selectTotalStockValue} from '../../../redux/selectors/stock';
import {getBusinessDate} from '../../../utils/dates';
import {isOverdue} from '../../../utils/documents';
import {formatCompactMoney, formatCount, formatNumber} from '../../../utils/numberFormat';

/** Opens the ageing report, whose total is the same. Offline it opens the unpaid documents. */
const OutstandingCard = ({account, kind, ...cardProps}) => {
  const navigation = useNavigation();
  const branchId = useSelector(selectBranchFilter)?.id;
  const isOffline = useSelector(selectIsOffline);
  const {total, overdue} = useSelector(
    state => selectOutstandingTotals(state, getBusinessDate())[account],
  );

  const handlePress = () =>
    isOffline
      ? navigation.navigate('DocumentList', {kind, status: 'open', branchId})
      : navigation.navigate('Report', {name: `${account}s-ageing`});

  return (
    <MetricCard
      tone={overdue.gt(0) ? 'danger' : 'success'}
      value={formatCompactMoney(total)}
      detail={overdue.gt(0) ? `${formatCompactMoney(overdue)} overdue` : 'Nothing overdue'}
      onPress={handlePress}
      {...cardProps}
    />
  );
};

const OpenOrdersCard = ({kind, ...cardProps}) => {
  const navigation = useNavigation();
  const branchId = useSelector(selectBranchFilter)?.id;
  const orders = useSelector(selectOpenOrdersByKind).get(kind) ?? [];
  const today = getBusinessDate();
  const lateCount = orders.filter(order => isOverdue(order, today)).length;

  return (
    <MetricCard
      tone={lateCount > 0 ? 'warning' : 'info'}
      value={formatCount(orders.length, 'order')}
      detail={lateCount > 0 ? `${formatNumber(lateCount)} late` : 'None late'}
      onPress={() => navigation.navigate('DocumentList', {kind, status: 'open', branchId})}
      {...cardProps}
    />
  );
};

export const ReceivablesCard = () => (
  <OutstandingCard account="receivable" kind="INVOICE" label="Receivables due" icon="cash-clock" />
);

export const PayablesCard = () => (
  <OutstandingCard account="payable" kind="PURCHASE_BILL" label="Payables due" icon="cash-minus" />
);

export const DeliveriesCard = () => (
  <OpenOrdersCard kind="SO" label="To deliver" icon="truck-fast-outline" />
);

export const ReceiptsCard = () => (
  <OpenOrdersCard kind="PO" label="To receive" icon="package-down" />
);

export const StockValueCard = () => {
  const navigation = useNavigation();
  return (
    <MetricCard
      label="Stock value"
      icon="warehouse"
      tone="success"
      value={formatCompactMoney(useSelector(selectTotalStockValue))}
      detail="At cost"
      onPress={() => navigation.navigate('Report', {name: 'stock-valuation'})}
    />
  );
};
