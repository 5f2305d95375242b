import {buildRequest} from '../../services/api/requests';
import {deleteRecord, insertRecord} from '../../services/sync/optimisticChanges';
import {deriveTargetId} from '../../utils/ids';
import {describeMonths, listMonths} from '../../utils/targets';
import {joinDetails} from '../../utils/text';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const buildSummary = (title, user, months) => ({
  title,
  detail: joinDetails(user.name, describeMonths(months)),
  icon: 'bullseye-arrow',
});

/** @param {Schemas['TargetSet']} body */
export const setTarget = (user, body) => {
  const months = listMonths(body.period, body.month_count);
  return {
    request: buildRequest('POST', '/targets', {body}),
    summary: buildSummary('Target set', user, months),
    optimistic_changes: months.map(period =>
      insertRecord('targets', {
        id: deriveTargetId(user.id, period),
        user_id: user.id,
        period,
        amount: body.amount,
      }),
    ),
  };
};

export const deleteTarget = (user, target) => ({
  request: buildRequest('DELETE', '/targets/{target_id}', {params: {target_id: target.id}}),
  summary: buildSummary('Target removed', user, [target.period]),
  optimistic_changes: [deleteRecord('targets', target.id)],
});
