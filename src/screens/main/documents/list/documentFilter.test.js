import {filterDocuments} from './documentFilter';

const DOCUMENTS = [
  {
    id: 'overdue',
    kind: 'INVOICE',
    status: 'approved',
    date: '2026-12-01',
    due_date: '2027-01-07',
    party_id: 'p1',
    branch_id: 'b1',
  },
  {
    id: 'dueToday',
    kind: 'INVOICE',
    status: 'partially_done',
    date: '2027-01-01',
    due_date: '2027-01-08',
    party_id: 'p2',
    branch_id: 'b1',
  },
  {
    id: 'order',
    kind: 'SO',
    status: 'done',
    date: '2027-01-02',
    promised_date: '2027-01-03',
    party_id: 'p1',
    branch_id: 'b2',
  },
  {
    id: 'transfer',
    kind: 'TRANSFER',
    status: 'draft',
    date: '2027-01-05',
    branch_id: 'b1',
    to_branch_id: 'b2',
  },
];

test.each([
  [{kind: 'SO'}, ['order']],
  [{status: 'open'}, ['overdue', 'dueToday']],
  [{status: 'overdue'}, ['overdue']],
  [{status: 'draft'}, ['transfer']],
  [{partyId: 'p1'}, ['overdue', 'order']],
  [{branchId: 'b2'}, ['order', 'transfer']],
  [{dateFrom: '2027-01-01', dateTo: '2027-01-02'}, ['dueToday', 'order']],
])('filterDocuments applies %j', (filter, expectedIds) => {
  expect(filterDocuments(DOCUMENTS, filter, '2027-01-08').map(({id}) => id)).toEqual(expectedIds);
});
