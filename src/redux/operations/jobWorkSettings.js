import {buildRequest} from '../../services/api/requests';
import {deleteRecord, insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {GOODS_TYPE_LABELS} from '../../utils/jobCards';

const buildRateSummary = (title, rate) => ({title, detail: rate.process, icon: 'tag-outline'});

const buildLimitSummary = limit => ({
  title: 'Job work time limit',
  detail: GOODS_TYPE_LABELS[limit.goods_type],
  icon: 'timer-sand',
});

export const createProcessRate = body => ({
  request: buildRequest('POST', '/process-rates', {body}),
  summary: buildRateSummary('New job work rate', body),
  optimistic_changes: [insertRecord('process_rates', body)],
});

export const updateProcessRate = (rate, body) => ({
  request: buildRequest('PATCH', '/process-rates/{rate_id}', {params: {rate_id: rate.id}, body}),
  summary: buildRateSummary('Job work rate changed', rate),
  optimistic_changes: [updateRecord('process_rates', rate.id, body)],
});

export const deleteProcessRate = rate => ({
  request: buildRequest('DELETE', '/process-rates/{rate_id}', {params: {rate_id: rate.id}}),
  summary: buildRateSummary('Job work rate removed', rate),
  optimistic_changes: [deleteRecord('process_rates', rate.id)],
});

export const createReturnLimit = body => ({
  request: buildRequest('POST', '/return-limits', {body}),
  summary: buildLimitSummary(body),
  optimistic_changes: [insertRecord('return_limits', body)],
});

export const updateReturnLimit = (limit, body) => ({
  request: buildRequest('PATCH', '/return-limits/{limit_id}', {params: {limit_id: limit.id}, body}),
  summary: buildLimitSummary(limit),
  optimistic_changes: [updateRecord('return_limits', limit.id, body)],
});
