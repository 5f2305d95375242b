import {useSelector} from 'react-redux';
import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import ListRow from '../../../../components/ListRow';
import Notice from '../../../../components/Notice';
import ListSheet from '../../../../components/ListSheet';
import StatusBadge from '../../../../components/StatusBadge';
import Text from '../../../../components/Text';
import {selectDocument} from '../../../../redux/selectors/documents';
import {selectParty} from '../../../../redux/selectors/parties';
import {formatRelativeDate} from '../../../../utils/dates';
import {sumDecimals} from '../../../../utils/decimal';
import {formatQuantity} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import {PROPOSAL_ACTIONS, getProposalBadge, isBomMissing} from './proposals';

const DemandRow = ({demand: {order, date, qty}, uom, onPress}) => {
  const partyName = useSelector(state => selectDocument(state, order?.ref_id)?.party_name);
  return (
    <ListRow
      icon={order ? 'clipboard-text-outline' : 'package-variant-closed'}
      title={order?.number ?? 'Reorder level'}
      subtitle={joinDetails(partyName, date && formatRelativeDate(date))}
      value={formatQuantity(qty, uom)}
      onPress={onPress}
    />
  );
};

const ProposalSheet = ({proposal, netting, getOrderOpener, onClose}) => {
  const {action, uom, due_date} = proposal;
  const {label, startVerb} = PROPOSAL_ACTIONS[action];
  const supplier = useSelector(state => selectParty(state, proposal.supplier_id));
  const shortQty = sumDecimals([netting.demand_qty, netting.reorder_qty])
    .minus(netting.stock_qty)
    .minus(netting.on_order_qty);

  const header = (
    <>
      {isBomMissing(proposal) && (
        <Notice
          tone="warning"
          icon="file-tree-outline"
          message="Add a BOM for this item to plan its material and create its work order."
        />
      )}
      <Card
        title={`${label} ${formatQuantity(proposal.qty, uom)}`}
        accessory={<StatusBadge {...getProposalBadge(proposal)} />}>
        <DetailLine label={`${startVerb} by`} value={formatRelativeDate(proposal.start_date)} />
        <DetailLine label="Ready" value={formatRelativeDate(proposal.end_date)} />
        <DetailLine label="Needed" value={due_date && formatRelativeDate(due_date)} />
        <DetailLine label="Preferred supplier" value={action === 'buy' && supplier?.name} />
      </Card>
      <Card title="Over all orders">
        <DetailLine label="Required" value={formatQuantity(netting.demand_qty, uom)} />
        <DetailLine label="To keep in stock" value={formatQuantity(netting.reorder_qty, uom)} />
        <DetailLine label="In stock" value={formatQuantity(netting.stock_qty, uom)} />
        <DetailLine label="On order" value={formatQuantity(netting.on_order_qty, uom)} />
        <DetailLine label="Short" value={formatQuantity(shortQty, uom)} isTotal />
      </Card>
      <Text variant="strong" role="heading">
        Needed for
      </Text>
    </>
  );

  return (
    <ListSheet
      title={proposal.item_name}
      onClose={onClose}
      header={header}
      records={proposal.demands.map((demand, index) => ({...demand, id: String(index)}))}
      renderRow={demand => (
        <DemandRow demand={demand} uom={uom} onPress={getOrderOpener(demand.order)} />
      )}
    />
  );
};

export default ProposalSheet;
