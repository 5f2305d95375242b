import {createSelector} from '@reduxjs/toolkit';
import {selectOpenJobCards} from '../../../redux/selectors/jobCards';
import {selectOpenWorkOrders} from '../../../redux/selectors/workOrders';
import {formatDate, getBusinessDate} from '../../../utils/dates';
import {
  findDueBadge,
  findExpiringLine,
  getDirectionTerms,
  isOutward,
} from '../../../utils/jobCards';
import {joinDetails} from '../../../utils/text';
import {getReadyUnitQty} from './orderCardValues';

const buildRow = (card, key, fields) => ({
  id: `${card.id}:${key}`,
  branchId: card.branch_id,
  screen: 'JobCardDetail',
  params: {jobCardId: card.id},
  ...fields,
});

const findLimitRow = (card, today) => {
  const line = findExpiringLine(card, today);
  return (
    line &&
    buildRow(card, 'limit', {
      title: `GST time limit ${line.return_by < today ? 'ended' : 'ends'} ${formatDate(line.return_by)}`,
      subtitle: joinDetails(line.original_challan_number, card.party_name),
      icon: 'timer-sand',
      tone: 'danger',
    })
  );
};

const findDueRow = (card, today) => {
  const badge = findDueBadge(card, today);
  return (
    badge &&
    buildRow(card, 'due', {
      title: `${card.process} ${isOutward(card) ? 'at' : 'for'} ${card.party_name}`,
      subtitle: joinDetails(card.number, badge.label),
      icon: getDirectionTerms(card).icon,
      tone: badge.tone,
    })
  );
};

export const selectJobWorkAttentionRows = createSelector(
  [selectOpenJobCards, () => getBusinessDate()],
  (cards, today) =>
    [findLimitRow, findDueRow].flatMap(findRow =>
      cards.flatMap(card => findRow(card, today) ?? []),
    ),
);

/** Selects the outward cards that have no material yet. A work order's waits for its pieces. */
export const selectDispatchAttentionRows = createSelector(
  [selectOpenJobCards, selectOpenWorkOrders],
  (cards, orders) =>
    cards
      .filter(card => isOutward(card) && card.status === 'open')
      .filter(card => {
        const order = orders.find(({id}) => id === card.work_order_id);
        return !order || getReadyUnitQty(order, card).gt(0);
      })
      .map(card =>
        buildRow(card, 'dispatch', {
          title: `Send material to ${card.party_name}`,
          subtitle: joinDetails(card.process, card.work_order_number || card.number),
          icon: getDirectionTerms(card).icon,
          tone: 'info',
        }),
      ),
);
