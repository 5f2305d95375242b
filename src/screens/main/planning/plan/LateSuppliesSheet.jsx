import ListRow from '../../../../components/ListRow';
import ListSheet from '../../../../components/ListSheet';
import {formatDate} from '../../../../utils/dates';

const LateSuppliesSheet = ({lateSupplies, getOrderOpener, onClose}) => (
  <ListSheet
    title="Arriving too late"
    onClose={onClose}
    records={lateSupplies.map((lateSupply, index) => ({...lateSupply, id: String(index)}))}
    renderRow={({item_name, supply, demand}) => (
      <ListRow
        title={item_name}
        subtitle={`${supply.order.number}\nfor ${demand.order.number}`}
        value={`Arrives ${formatDate(supply.date, 'D MMM')}`}
        valueColor="danger"
        valueDetail={`Needed ${formatDate(demand.date, 'D MMM')}`}
        onPress={getOrderOpener(supply.order)}
      />
    )}
  />
);

export default LateSuppliesSheet;
