import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {usePermission} from '../../hooks/usePermission';
import {selectActiveItems} from '../../redux/selectors/items';
import Button from '../Button';
import Columns from '../Columns';
import ItemRow from '../records/ItemRow';
import PickerSheet from './PickerSheet';
import {searchItems} from '../../utils/search';

const ItemPickerSheet = ({isSelectable, locationId, onSelect, onScan, onCreate, onClose}) => {
  const activeItems = useSelector(selectActiveItems);
  const items = useMemo(() => activeItems.filter(isSelectable), [activeItems, isSelectable]);
  const canCreateItem = usePermission('item.create');

  const handleSelect = item => {
    onClose();
    onSelect(item);
  };

  const handleCreate = name => {
    onClose();
    onCreate(name);
  };

  const renderFooter = query => (
    <Columns>
      <Button variant="secondary" icon="barcode-scan" label="Scan" onPress={onScan} />
      {canCreateItem && (
        <Button
          variant="secondary"
          icon="plus"
          label="New item"
          onPress={() => handleCreate(query)}
        />
      )}
    </Columns>
  );

  return (
    <PickerSheet
      title="Choose an item"
      records={items}
      search={searchItems}
      searchPlaceholder="Name, SKU or barcode"
      renderRow={item => (
        <ItemRow item={item} locationId={locationId} onPress={() => handleSelect(item)} />
      )}
      renderFooter={renderFooter}
      onClose={onClose}
    />
  );
};

export default ItemPickerSheet;
