import Notice from '../../../../components/Notice';
import {selectApproverRoleIds} from '../../../../redux/operations/documentTransitions';
import {selectRole} from '../../../../redux/selectors/company';
import {selectPartyDocuments} from '../../../../redux/selectors/documents';
import {selectParty, selectPartyBalance} from '../../../../redux/selectors/parties';
import {selectPermissionCheck} from '../../../../redux/selectors/session';
import {sumDecimals} from '../../../../utils/decimal';
import {formatRupees} from '../../../../utils/numberFormat';

const CREDIT_KINDS = ['SO', 'DELIVERY_CHALLAN', 'INVOICE'];

/** What the party owes every branch, plus its invoices that await approval. */
const selectUsedCredit = (state, partyId) => {
  const submittedInvoices = selectPartyDocuments(state, partyId).filter(
    ({kind, status}) => kind === 'INVOICE' && status === 'submitted',
  );
  return selectPartyBalance(state, partyId).receivable.plus(
    sumDecimals(submittedInvoices.map(invoice => invoice.total)),
  );
};

const CreditLimitNotice = ({state, document}) => {
  const party = selectParty(state, document.party_id);
  const excess =
    party?.credit_limit &&
    selectUsedCredit(state, party.id).plus(document.total).minus(party.credit_limit);
  if (!excess?.gt(0)) {
    return null;
  }
  const message = `This takes ${party.name} ${formatRupees(excess)} over the credit limit of ${formatRupees(party.credit_limit)}.`;
  return selectPermissionCheck(state)('credit_limit.exceed') ? (
    <Notice tone="warning" icon="alert-outline" message={message} />
  ) : (
    <Notice
      tone="danger"
      icon="alert-outline"
      message={`${message} Save a draft for someone who may allow that.`}
    />
  );
};

/** What Submit will run into: the customer's credit limit, and any approval. */
const SubmissionNotices = ({preview: {state, document}}) => {
  const roleNames = selectApproverRoleIds(state, document).map(id => selectRole(state, id)?.name);
  return (
    <>
      {CREDIT_KINDS.includes(document.kind) && (
        <CreditLimitNotice state={state} document={document} />
      )}
      {roleNames.length > 0 && (
        <Notice
          icon="check-decagram-outline"
          message={`This total needs approval by ${roleNames.join(', then ')}.`}
        />
      )}
    </>
  );
};

export default SubmissionNotices;
