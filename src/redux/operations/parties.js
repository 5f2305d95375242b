import {buildRequest} from '../../services/api/requests';
import {adjustRecord, insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {derivePartyBalanceId} from '../../utils/ids';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

/** @param {Schemas['PartyCreate']} body */
export const createParty = body => ({
  request: buildRequest('POST', '/parties', {body}),
  summary: {title: 'New party', detail: body.name, icon: 'domain'},
  optimistic_changes: [insertRecord('parties', {...body, archived: false})],
});

/** @param {Schemas['PartyUpdate']} body Only the changed fields, so others' edits are kept. */
export const updateParty = (party, body) => ({
  request: buildRequest('PATCH', '/parties/{party_id}', {params: {party_id: party.id}, body}),
  summary: {
    title: body.archived ? 'Party archived' : 'Party changed',
    detail: party.name,
    icon: 'domain',
  },
  optimistic_changes: [updateRecord('parties', party.id, body)],
});

/** Returns the optimistic change that adds `{receivable}` or `{payable}` to a party's balance. */
export const adjustPartyBalance = (partyId, branchId, deltas) =>
  adjustRecord(
    'party_balances',
    {id: derivePartyBalanceId(partyId, branchId), party_id: partyId, branch_id: branchId},
    deltas,
  );
