import {buildRequest} from '../../services/api/requests';
import {insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {selectBoms} from '../selectors/boms';
import {selectItem} from '../selectors/items';
import {selectUnfilteredWorkOrders} from '../selectors/workOrders';
import {copyBom} from './workOrderLines';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const buildSummary = (state, title, bom) => ({
  title,
  detail: selectItem(state, bom.item_id).name,
  icon: 'file-tree-outline',
});

const unsetOtherDefaults = (state, {id, item_id, is_default}) =>
  selectBoms(state)
    .filter(other => is_default && other.is_default && other.item_id === item_id && other.id !== id)
    .map(other => updateRecord('boms', other.id, {is_default: false}));

const refreshPlannedOrders = (state, bom) =>
  selectUnfilteredWorkOrders(state)
    .filter(order => order.bom_id === bom.id && order.status === 'planned')
    .map(order => updateRecord('work_orders', order.id, copyBom(state, order, bom)));

/** @param {Schemas['BomCreate']} body */
export const createBom = (state, body) => ({
  request: buildRequest('POST', '/boms', {body}),
  summary: buildSummary(state, 'New BOM', body),
  optimistic_changes: [
    insertRecord('boms', {...body, archived: false}),
    ...unsetOtherDefaults(state, body),
  ],
});

/** @param {Schemas['BomUpdate']} body Only the changed fields, so others' edits are kept. */
export const updateBom = (state, bom, body) => ({
  request: buildRequest('PATCH', '/boms/{bom_id}', {params: {bom_id: bom.id}, body}),
  summary: buildSummary(state, body.archived ? 'BOM archived' : 'BOM changed', bom),
  optimistic_changes: [
    updateRecord('boms', bom.id, body),
    ...unsetOtherDefaults(state, {...bom, ...body}),
    ...refreshPlannedOrders(state, {...bom, ...body}),
  ],
});
