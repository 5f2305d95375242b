import {countDaysBetween, formatDate, getBusinessDate} from '../../../../utils/dates';
import {formatCount} from '../../../../utils/numberFormat';
import {createSearch} from '../../../../utils/search';

export const PROPOSAL_ACTIONS = {
  make: {label: 'Make', startVerb: 'Start', permission: 'work_order.create'},
  buy: {label: 'Buy', startVerb: 'Order', permission: 'requisition.create'},
};

export const isBomMissing = proposal => proposal.action === 'make' && !proposal.bom_id;

export const isProposalLate = ({due_date, end_date}) => Boolean(due_date) && end_date > due_date;

export const getProposalBadge = proposal => {
  const {action, start_date, end_date, due_date} = proposal;
  if (isBomMissing(proposal)) {
    return {label: 'Needs a BOM', tone: 'warning'};
  }
  if (isProposalLate(proposal)) {
    return {
      label: `${formatCount(countDaysBetween(due_date, end_date), 'day')} late`,
      tone: 'danger',
    };
  }
  const {startVerb} = PROPOSAL_ACTIONS[action];
  return start_date > getBusinessDate()
    ? {label: `${startVerb} ${formatDate(start_date, 'D MMM')}`, tone: 'neutral'}
    : {label: `${startVerb} now`, tone: 'info'};
};

const getDemandName = demand => demand.order?.number ?? 'reorder level';

/** Returns "Make by 31 Jan for" above "SO/26-27/0004 +2". */
export const describeProposal = ({action, due_date, demands}) => {
  const [firstName, ...otherNames] = new Set(demands.map(getDemandName));
  const deadline = due_date ? ` by ${formatDate(due_date, 'D MMM')}` : '';
  const suffix = otherNames.length > 0 ? ` +${otherNames.length}` : '';
  return `${PROPOSAL_ACTIONS[action].label}${deadline} for\n${firstName}${suffix}`;
};

export const searchProposals = createSearch(proposal => [
  proposal.item_name,
  ...proposal.demands.map(getDemandName),
]);
