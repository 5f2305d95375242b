import {buildRequest} from '../../services/api/requests';
import {insertRecord, updateRecord} from '../../services/sync/optimisticChanges';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const ITEM_ICON = 'package-variant-closed';

/** @param {Schemas['ItemCreate']} body */
export const createItem = body => ({
  request: buildRequest('POST', '/items', {body}),
  summary: {title: 'New item', detail: body.name, icon: ITEM_ICON},
  optimistic_changes: [
    insertRecord('items', {
      ...body,
      archived: false,
      has_default_cost: Boolean(body.purchase_rate),
    }),
  ],
});

/** @param {Schemas['ItemUpdate']} body Only the changed fields, so others' edits are kept. */
export const updateItem = (item, body) => ({
  request: buildRequest('PATCH', '/items/{item_id}', {params: {item_id: item.id}, body}),
  summary: {
    title: body.archived ? 'Item archived' : 'Item changed',
    detail: item.name,
    icon: ITEM_ICON,
  },
  optimistic_changes: [
    updateRecord('items', item.id, {
      ...body,
      has_default_cost: item.has_default_cost || Boolean(body.purchase_rate),
    }),
  ],
});
