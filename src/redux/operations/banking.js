import {buildRequest} from '../../services/api/requests';
import {deleteRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {formatCount} from '../../utils/numberFormat';

const ICON = 'bank-check';

/**
 * Each of `matches` is `{txn, entries}`, where an entry is `{id, ref_type, ref_id, ref_number}`. A
 * record that has not synced has no ledger entry yet, so its entry has no `id`.
 */
export const createBankMatches = matches => ({
  request: buildRequest('POST', '/bank-matches', {
    body: {
      matches: matches.map(({txn, entries}) => ({
        bank_txn_id: txn.id,
        entry_ids: entries.map(entry => entry.id).filter(Boolean),
        ref_id: entries.find(entry => !entry.id)?.ref_id,
      })),
    },
  }),
  summary: {
    title: `${formatCount(matches.length, 'bank entry', 'bank entries')} matched`,
    detail: matches[0].txn.narration,
    icon: ICON,
  },
  optimistic_changes: matches.map(({txn, entries}) =>
    updateRecord('bank_txns', txn.id, {
      is_matched: true,
      matches: entries.map(({id, ref_type, ref_id, ref_number}) => ({
        entry_id: id,
        ref_type,
        ref_id,
        ref_number,
      })),
    }),
  ),
});

export const unmatchBankTxn = txn => ({
  request: buildRequest('POST', '/bank-txns/{txn_id}/unmatch', {params: {txn_id: txn.id}}),
  summary: {title: 'Bank entry unmatched', detail: txn.narration, icon: ICON},
  optimistic_changes: [updateRecord('bank_txns', txn.id, {is_matched: false, matches: []})],
});

/** `accountTxns` holds the rows of the import's account. */
export const deleteBankImport = (bankImport, accountTxns) => ({
  request: buildRequest('DELETE', '/bank-imports/{import_id}', {
    params: {import_id: bankImport.id},
  }),
  summary: {title: 'Bank statement removed', detail: bankImport.file_name, icon: ICON},
  optimistic_changes: [
    deleteRecord('bank_imports', bankImport.id),
    ...accountTxns
      .filter(txn => txn.import_id === bankImport.id)
      .map(txn => deleteRecord('bank_txns', txn.id)),
  ],
});
