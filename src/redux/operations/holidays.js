import {buildRequest} from '../../services/api/requests';
import {deleteRecord, insertRecord, updateRecord} from '../../services/sync/optimisticChanges';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const HOLIDAY_ICON = 'calendar-star-outline';

/** @param {Schemas['HolidayCreate']} body */
export const createHoliday = body => ({
  request: buildRequest('POST', '/holidays', {body}),
  summary: {title: 'New holiday', detail: body.name, icon: HOLIDAY_ICON},
  optimistic_changes: [insertRecord('holidays', body)],
});

/** @param {Schemas['HolidayUpdate']} body */
export const updateHoliday = (holiday, body) => ({
  request: buildRequest('PATCH', '/holidays/{holiday_id}', {
    params: {holiday_id: holiday.id},
    body,
  }),
  summary: {title: 'Holiday changed', detail: holiday.name, icon: HOLIDAY_ICON},
  optimistic_changes: [updateRecord('holidays', holiday.id, body)],
});

export const deleteHoliday = holiday => ({
  request: buildRequest('DELETE', '/holidays/{holiday_id}', {params: {holiday_id: holiday.id}}),
  summary: {title: 'Holiday removed', detail: holiday.name, icon: HOLIDAY_ICON},
  optimistic_changes: [deleteRecord('holidays', holiday.id)],
});
