import {useNavigation} from '@react-navigation/native';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Stack from '../../../components/Stack';
import Form from '../../../components/forms/Form';
import {usePermission} from '../../../hooks/usePermission';
import {selectBinLabel} from '../../../redux/selectors/bins';
import {selectLocation} from '../../../redux/selectors/company';
import {selectItemStock} from '../../../redux/selectors/stock';
import {spacing} from '../../../theme';
import {formatQuantity} from '../../../utils/numberFormat';
import {formatBin} from '../../../utils/stock';
import {joinDetails} from '../../../utils/text';
import StockEntryFields from './StockEntryFields';
import {useStockEntryForm} from './useStockEntryForm';

const ScannedItemPanel = ({item, initialValues, onSaved, onDismiss}) => {
  const navigation = useNavigation();
  const {form, handleSave} = useStockEntryForm({item, initialValues, onSaved});
  const canEnterStock = usePermission('stock.move', 'stock.count') && !item.is_service;
  const formLocationId = useWatch({control: form.control, name: 'location_id'});
  const location = useSelector(state =>
    canEnterStock ? selectLocation(state, formLocationId) : undefined,
  );
  const stock = useSelector(state => selectItemStock(state, item.id, location?.id));
  const binLabel = useSelector(state => selectBinLabel(state, item.id, location?.id));
  const stockSummary = `${formatQuantity(stock.qty, item.uom)} in ${location?.name ?? 'stock'}`;

  return (
    <Form form={form}>
      <Stack isRow gap="none" style={styles.itemRow}>
        <View style={styles.item}>
          <ListRow
            icon="package-variant-closed"
            title={item.name}
            subtitle={joinDetails(
              item.archived && 'Archived',
              item.is_service ? 'Service' : stockSummary,
              formatBin(binLabel),
            )}
            onPress={() => navigation.push('ItemDetail', {itemId: item.id})}
          />
        </View>
        <IconButton
          icon="close"
          label="Scan another item"
          color="secondaryText"
          onPress={onDismiss}
        />
      </Stack>
      {canEnterStock && (
        <>
          <StockEntryFields item={item} />
          <Button label="Save and scan next" onPress={handleSave} />
        </>
      )}
    </Form>
  );
};

const styles = StyleSheet.create({
  itemRow: {marginLeft: -spacing.lg, marginRight: -spacing.md, marginVertical: -spacing.sm},
  item: {flex: 1},
});

export default ScannedItemPanel;
