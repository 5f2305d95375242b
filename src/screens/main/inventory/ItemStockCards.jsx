import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import ListRow from '../../../components/ListRow';
import MenuSections from '../../../components/MenuSections';
import Notice from '../../../components/Notice';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import Stack from '../../../components/Stack';
import ColorDot from '../../../components/charts/ColorDot';
import SegmentedBar from '../../../components/charts/SegmentedBar';
import StockMoveRow from '../../../components/records/StockMoveRow';
import {selectLocationsById} from '../../../redux/selectors/company';
import {
  selectItemBalances,
  selectItemLayers,
  selectItemMoves,
  selectItemStock,
} from '../../../redux/selectors/stock';
import {chartColors} from '../../../theme';
import {groupRecords, sortDescending} from '../../../utils/collections';
import {getBusinessDate} from '../../../utils/dates';
import {calculateFraction, sumDecimals} from '../../../utils/decimal';
import {formatQuantity} from '../../../utils/numberFormat';
import {calculateStockAging, isStore} from '../../../utils/stock';
import ItemValuationCard from './ItemValuationCard';

const RECENT_MOVE_COUNT = 5;
const AGE_COLORS = [chartColors.green, chartColors.blue, chartColors.amber, chartColors.red];

const sumQuantities = rows => sumDecimals(rows.map(row => row.qty));

const LocationCard = ({item}) => {
  const balances = useSelector(state => selectItemBalances(state, item.id));
  const locationsById = useSelector(selectLocationsById);
  const rows = [...groupRecords(balances, balance => balance.location_id)]
    .map(([locationId, group]) => ({
      location: locationsById.get(locationId),
      qty: sumQuantities(group),
    }))
    .filter(row => row.location && !row.qty.eq(0));
  const totalQty = sumQuantities(rows);

  return rows.length > 0 ? (
    <Card title="By location">
      {sortDescending(rows, row => row.qty.toNumber()).map(({location, qty}) => (
        <Stack key={location.id} gap="xs">
          <DetailLine label={location.name} value={formatQuantity(qty, item.uom)} />
          <SegmentedBar
            segments={[
              {
                fraction: calculateFraction(qty, totalQty),
                color: isStore(location) ? chartColors.charcoal : chartColors.grey,
              },
            ]}
          />
        </Stack>
      ))}
      {balances.some(balance => balance.needs_recount) && (
        <Notice
          tone="warning"
          icon="clipboard-alert-outline"
          message="A movement arrived after the last count. Count this item again."
        />
      )}
    </Card>
  ) : null;
};

const AgingCard = ({item}) => {
  const layers = useSelector(state => selectItemLayers(state, item.id));
  const locationsById = useSelector(selectLocationsById);
  const {qty} = useSelector(state => selectItemStock(state, item.id));
  if (qty.lte(0)) {
    return null;
  }
  const storeLayers = layers.filter(layer => isStore(locationsById.get(layer.location_id)));
  const buckets = calculateStockAging(storeLayers, qty, getBusinessDate());

  return (
    <Card title="Age of stock">
      <SegmentedBar
        segments={buckets.map((bucket, index) => ({
          fraction: calculateFraction(bucket.qty, qty),
          color: AGE_COLORS[index],
        }))}
      />
      {buckets.map((bucket, index) => (
        <Stack key={bucket.label} isRow gap="sm">
          <ColorDot color={AGE_COLORS[index]} />
          <Stack isFlexible>
            <DetailLine label={bucket.label} value={formatQuantity(bucket.qty, item.uom)} />
          </Stack>
        </Stack>
      ))}
    </Card>
  );
};

const RecentMoves = ({item}) => {
  const navigation = useNavigation();
  const moves = useSelector(state => selectItemMoves(state, item.id));
  return (
    <Section
      title="Movements"
      actionLabel="See all"
      onAction={() => navigation.push('ItemMoves', {itemId: item.id})}>
      <RowGroup>
        {moves.length === 0 && (
          <ListRow
            icon="swap-vertical"
            title="No recent movements"
            subtitle="Stock in, out and transfers show here."
          />
        )}
        {moves.slice(0, RECENT_MOVE_COUNT).map(move => (
          <StockMoveRow key={move.id} move={move} />
        ))}
      </RowGroup>
    </Section>
  );
};

const ItemStockCards = ({item}) => (
  <>
    <LocationCard item={item} />
    <MenuSections menu="itemStockSections" item={item} />
    <AgingCard item={item} />
    <RecentMoves item={item} />
    <ItemValuationCard item={item} />
  </>
);

export default ItemStockCards;
