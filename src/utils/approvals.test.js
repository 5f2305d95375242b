import {listApproverRoleIds} from './approvals';

const WORKFLOWS = [
  {id: '1', doc_kind: 'PO', approve_above: '200000.00', approver_role_id: 'owner'},
  {id: '2', doc_kind: 'PO', approve_above: '50000.00', approver_role_id: 'accountant'},
  {id: '3', doc_kind: 'SO', approve_above: '0.00', approver_role_id: 'sales'},
];

test.each([
  ['50000', []],
  ['50001', ['accountant']],
  ['250000', ['accountant', 'owner']],
])('a purchase order of %s needs %j', (total, expected) => {
  expect(listApproverRoleIds(WORKFLOWS, 'PO', total)).toEqual(expected);
});
