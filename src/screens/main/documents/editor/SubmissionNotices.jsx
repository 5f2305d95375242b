import Notice from '../../../../components/Notice';
import {selectApproverRoleIds} from '../../../../redux/operations/documentTransitions';
import {selectRole} from '../../../../redux/selectors/company';
import {selectCreditExcess} from '../../../../redux/selectors/creditLimits';
import {selectParty} from '../../../../redux/selectors/parties';
import {selectPermissionCheck} from '../../../../redux/selectors/session';
import {formatRupees} from '../../../../utils/numberFormat';

const CreditLimitNotice = ({state, document}) => {
  const excess = selectCreditExcess(state, document);
  if (!excess) {
    return null;
  }
  const party = selectParty(state, document.party_id);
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
      <CreditLimitNotice state={state} document={document} />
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
