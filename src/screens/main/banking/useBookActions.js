import {useRef} from 'react';
import {useSelector} from 'react-redux';
import {useCreateInPlace} from '../../../hooks/useCreateInPlace';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {createBankMatches} from '../../../redux/operations/banking';
import {selectExpense} from '../../../redux/selectors/expenses';
import {selectJournal} from '../../../redux/selectors/journals';
import {selectActiveParties} from '../../../redux/selectors/parties';
import {selectPayment} from '../../../redux/selectors/payments';
import {selectPermissionCheck} from '../../../redux/selectors/session';
import {showErrorToast} from '../../../services/toasts';
import {isRecordOfTxn, listVoucherDrafts} from './voucherDrafts';

/**
 * Returns `listBookActions(txn)`: the ways to enter a statement row in the books, likeliest first.
 * Each opens a filled-in form, and the saved record is matched to the row.
 */
export const useBookActions = onMatched => {
  const saveOperation = useSaveOperation();
  const parties = useSelector(selectActiveParties);
  const hasPermission = useSelector(selectPermissionCheck);
  const pendingRef = useRef(null);

  const handleCreated = async record => {
    const {txn, refType} = pendingRef.current;
    if (!isRecordOfTxn(refType, record, txn)) {
      showErrorToast('Saved, but not matched: its amount or account differs from the bank entry.');
      return;
    }
    const entries = [{ref_type: refType, ref_id: record.id, ref_number: record.number ?? ''}];
    if (await saveOperation(createBankMatches([{txn, entries}]), 'Saved and matched')) {
      onMatched?.();
    }
  };

  const formOpeners = {
    payment: useCreateInPlace('PaymentForm', selectPayment, handleCreated),
    expense: useCreateInPlace('ExpenseForm', selectExpense, handleCreated),
    journal: useCreateInPlace('MoneyTransferForm', selectJournal, handleCreated),
  };

  return txn =>
    listVoucherDrafts(txn, parties)
      .filter(({refType}) => hasPermission(`${refType}.create`))
      .map(({refType, label, icon, initialValues}) => ({
        label,
        icon,
        onPress: () => {
          pendingRef.current = {txn, refType};
          formOpeners[refType]({initialValues});
        },
      }));
};
