import {useNavigation} from '@react-navigation/native';
import {createSelector} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {selectBranchFilter} from '../../../redux/selectors/company';
import {selectOpenOrdersByKind} from '../../../redux/selectors/homeFigures';
import {selectOutstandingTotals} from '../../../redux/selectors/openAmounts';
import {selectIsOffline} from '../../../redux/selectors/session';
import {selectTotalStockValue} from '../../../redux/selectors/stock';
import {getBusinessDate} from '../../../utils/dates';
import {isOverdue} from '../../../utils/documents';
import {formatCompactMoney, formatCount, formatNumber} from '../../../utils/numberFormat';
import HomeCard from './HomeCard';

const selectOutstandingFigure = (state, account) => {
  const {total, overdue} = selectOutstandingTotals(state, getBusinessDate())[account];
  return {
    tone: overdue.gt(0) ? 'danger' : 'success',
    value: formatCompactMoney(total),
    detail: overdue.gt(0) ? `${formatCompactMoney(overdue)} overdue` : 'Nothing overdue',
  };
};

const selectOpenOrdersFigure = createSelector(
  [selectOpenOrdersByKind, (_, kind) => kind, () => getBusinessDate()],
  (ordersByKind, kind, today) => {
    const orders = ordersByKind.get(kind) ?? [];
    const lateCount = orders.filter(order => isOverdue(order, today)).length;
    return {
      tone: lateCount > 0 ? 'warning' : 'info',
      value: formatCount(orders.length, 'order'),
      detail: lateCount > 0 ? `${formatNumber(lateCount)} late` : 'None late',
    };
  },
);

/** Opens the ageing report, whose total is the same. Offline it opens the unpaid documents. */
const OutstandingCard = ({account, kind, ...cardProps}) => {
  const navigation = useNavigation();
  const branchId = useSelector(selectBranchFilter)?.id;
  const isOffline = useSelector(selectIsOffline);

  const handlePress = () =>
    isOffline
      ? navigation.navigate('DocumentList', {kind, status: 'open', branchId})
      : navigation.navigate('Report', {name: `${account}s-ageing`});

  return (
    <HomeCard
      selectFigure={state => selectOutstandingFigure(state, account)}
      onPress={handlePress}
      {...cardProps}
    />
  );
};

const OpenOrdersCard = ({kind, ...cardProps}) => {
  const navigation = useNavigation();
  const branchId = useSelector(selectBranchFilter)?.id;
  return (
    <HomeCard
      selectFigure={state => selectOpenOrdersFigure(state, kind)}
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
    <HomeCard
      label="Stock value"
      icon="warehouse"
      tone="success"
      selectFigure={state => ({value: formatCompactMoney(selectTotalStockValue(state))})}
      detail="At cost"
      onPress={() => navigation.navigate('Report', {name: 'stock-valuation'})}
    />
  );
};
