import {useState} from 'react';
import {useSelector} from 'react-redux';
import Card from '../../../../components/Card';
import ChipGroup from '../../../../components/ChipGroup';
import FigureRow from '../../../../components/FigureRow';
import Notice from '../../../../components/Notice';
import RecordList from '../../../../components/RecordList';
import Section from '../../../../components/Section';
import {useRecordOpener} from '../../../../hooks/useMenu';
import {selectPermissionCheck} from '../../../../redux/selectors/session';
import {toOptions} from '../../../../utils/collections';
import {addDays, getBusinessDate} from '../../../../utils/dates';
import {formatCount, formatNumber} from '../../../../utils/numberFormat';
import LateSuppliesSheet from './LateSuppliesSheet';
import ProposalRow from './ProposalRow';
import ProposalSheet from './ProposalSheet';
import {PROPOSAL_ACTIONS, isBomMissing, isProposalLate, searchProposals} from './proposals';
import {useApplyPlan} from './useApplyPlan';

const FILTER_OPTIONS = toOptions({all: 'All', make: 'Make', buy: 'Buy', week: 'Next 7 days'});

const NO_PROPOSALS = {
  icon: 'clipboard-check-outline',
  title: 'Nothing to make or buy',
  message: 'Stock and open orders cover every sales order and reorder level.',
};

const filterProposals = (proposals, filter) => {
  const weekEnd = addDays(getBusinessDate(), 7);
  return proposals.filter(({action, start_date}) =>
    filter === 'week' ? start_date < weekEnd : filter === 'all' || filter === action,
  );
};

const listFigures = proposals => [
  {label: 'To make', value: formatNumber(filterProposals(proposals, 'make').length)},
  {label: 'To buy', value: formatNumber(filterProposals(proposals, 'buy').length)},
  {label: 'Will be late', value: formatNumber(proposals.filter(isProposalLate).length)},
];

const ProposalList = ({plan, branchId, query, onApplied}) => {
  const hasPermission = useSelector(selectPermissionCheck);
  const getOpener = useRecordOpener();
  const applyPlan = useApplyPlan(branchId, onApplied);
  const [filter, setFilter] = useState('all');
  const [excludedIds, setExcludedIds] = useState(new Set());
  const [sheetProps, setSheetProps] = useState(null);

  const isSelectable = proposal =>
    !isBomMissing(proposal) && hasPermission(PROPOSAL_ACTIONS[proposal.action].permission);
  const proposals = searchProposals(filterProposals(plan.proposals, filter), query);
  const selectedProposals = proposals.filter(
    proposal => isSelectable(proposal) && !excludedIds.has(proposal.id),
  );
  const hasSelection = selectedProposals.length > 0;

  const toggleProposal = ({id}) => {
    const ids = new Set(excludedIds);
    setExcludedIds(ids.delete(id) ? ids : ids.add(id));
  };

  const closeSheet = () => setSheetProps(null);

  const getOrderOpener = order => {
    const openOrder = getOpener(order?.ref_type, order?.ref_id);
    const handleOpen = () => {
      closeSheet();
      openOrder();
    };
    return openOrder && handleOpen;
  };

  const header = (
    <>
      {!query && plan.late_supplies.length > 0 && (
        <Notice
          tone="warning"
          icon="truck-alert-outline"
          message={`${formatCount(plan.late_supplies.length, 'ordered item')} will arrive too late`}
          onPress={() => setSheetProps({lateSupplies: plan.late_supplies})}
        />
      )}
      {plan.proposals.length > 0 && (
        <>
          {!query && (
            <Card>
              <FigureRow figures={listFigures(plan.proposals)} />
            </Card>
          )}
          <ChipGroup label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
          {proposals.length > 0 && (
            <Section
              title={`${formatNumber(selectedProposals.length)} of ${formatNumber(proposals.length)} chosen`}
              actionLabel={hasSelection ? 'Clear' : 'Choose all'}
              onAction={() =>
                setExcludedIds(new Set(hasSelection ? plan.proposals.map(({id}) => id) : []))
              }
            />
          )}
        </>
      )}
    </>
  );
  const OpenSheet = sheetProps?.proposal ? ProposalSheet : LateSuppliesSheet;

  return (
    <>
      <RecordList
        records={proposals}
        header={header}
        empty={NO_PROPOSALS}
        isFiltered={plan.proposals.length > 0}
        floatingAction={
          hasSelection && {
            label: 'Create orders',
            icon: 'check',
            onPress: () => applyPlan(selectedProposals),
          }
        }
        renderRow={proposal => (
          <ProposalRow
            proposal={proposal}
            isChecked={!excludedIds.has(proposal.id)}
            onToggle={isSelectable(proposal) ? () => toggleProposal(proposal) : undefined}
            onPress={() =>
              setSheetProps({proposal, netting: plan.netting_by_item_id[proposal.item_id]})
            }
          />
        )}
      />
      {sheetProps && (
        <OpenSheet {...sheetProps} getOrderOpener={getOrderOpener} onClose={closeSheet} />
      )}
    </>
  );
};

export default ProposalList;
