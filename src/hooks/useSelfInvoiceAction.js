import {useStore} from 'react-redux';
import {selectBranch, selectCompany} from '../redux/selectors/company';
import {buildSelfInvoicePdf} from '../services/pdf/selfInvoice';
import {hasAmounts} from '../utils/documents';
import {useShare} from './useShare';

/** Returns the action that shares the self-invoice of `bill`, or a falsy value if it has none. */
export const useSelfInvoiceAction = bill => {
  const store = useStore();
  const {sharePdf} = useShare();

  const handleShare = () => {
    const state = store.getState();
    const branch = selectBranch(state, bill.branch_id);
    return sharePdf(buildSelfInvoicePdf({bill, company: selectCompany(state), branch}));
  };

  return (
    Boolean(bill?.self_invoice_number) &&
    hasAmounts(bill) && {
      label: 'Share self-invoice',
      icon: 'share-variant-outline',
      onPress: handleShare,
    }
  );
};
