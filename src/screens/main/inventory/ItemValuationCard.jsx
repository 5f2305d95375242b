import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import {usePermission} from '../../../hooks/usePermission';
import {selectCompany, selectLocationsById} from '../../../redux/selectors/company';
import {
  selectIsItemWaitingToSync,
  selectItemLayers,
  selectItemStock,
} from '../../../redux/selectors/stock';
import {sortRecords} from '../../../utils/collections';
import {formatDate, getBusinessDate} from '../../../utils/dates';
import {formatCount, formatMoney, formatQuantity} from '../../../utils/numberFormat';
import {VALUATION_LABELS, isStore} from '../../../utils/stock';

const MAX_LAYER_COUNT = 6;

const ItemValuationCard = ({item}) => {
  const {valuation} = useSelector(selectCompany);
  const {qty, value} = useSelector(state => selectItemStock(state, item.id));
  const allLayers = useSelector(state => selectItemLayers(state, item.id));
  const locationsById = useSelector(selectLocationsById);
  const isEstimate = useSelector(state => selectIsItemWaitingToSync(state, item.id));
  const canViewCost = usePermission('stock.view_cost');
  if (!canViewCost || qty.lte(0)) {
    return null;
  }
  // Under weighted average, layers hold no value.
  const valuedLayers =
    valuation === 'WAVG'
      ? []
      : allLayers.filter(layer => isStore(locationsById.get(layer.location_id)));
  const hiddenLayerCount = valuedLayers.length - MAX_LAYER_COUNT;

  return (
    <Card title="Valuation" accessory={<StatusBadge label={VALUATION_LABELS[valuation]} />}>
      {sortRecords(valuedLayers, layer => layer.sequence)
        .slice(0, MAX_LAYER_COUNT)
        .map(layer => (
          <DetailLine
            key={layer.id}
            label={`Received ${formatDate(getBusinessDate(layer.received_at))}`}
            value={`${formatQuantity(layer.qty_remaining, item.uom)} at ${formatMoney(layer.unit_cost)}`}
          />
        ))}
      {hiddenLayerCount > 0 && (
        <Text variant="caption">and {formatCount(hiddenLayerCount, 'later receipt')}</Text>
      )}
      <DetailLine label="Average cost" value={formatMoney(value.div(qty))} />
      <DetailLine label="Stock value" value={formatMoney(value)} isTotal />
      {isEstimate && (
        <Text variant="caption">The value is an estimate until this phone syncs.</Text>
      )}
    </Card>
  );
};

export default ItemValuationCard;
