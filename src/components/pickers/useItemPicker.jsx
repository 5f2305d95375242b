import {useState} from 'react';
import {useStore} from 'react-redux';
import {useCreateInPlace} from '../../hooks/useCreateInPlace';
import {selectItem, selectItemByScannedCode} from '../../redux/selectors/items';
import {showErrorToast} from '../../services/toasts';
import ScanSheet from '../scanner/ScanSheet';
import ItemPickerSheet from './ItemPickerSheet';

const includeEveryItem = () => true;

/**
 * Chooses an item by search, by scan or by creating one, and calls `onSelect(item)`. Render
 * `pickerElement` anywhere in the screen. `isSelectable(item)` should be a stable function.
 */
export const useItemPicker = ({onSelect, isSelectable = includeEveryItem, locationId}) => {
  const store = useStore();
  const [openSheet, setOpenSheet] = useState(null);
  const openItemForm = useCreateInPlace('ItemForm', selectItem, onSelect);

  const closeSheet = () => setOpenSheet(null);
  const openScanner = () => setOpenSheet('scanner');

  const handleCode = code => {
    const item = selectItemByScannedCode(store.getState(), code);
    if (!item) {
      showErrorToast(`No item has the code ${code}.`);
    } else if (item.archived || !isSelectable(item)) {
      showErrorToast(`${item.name} cannot be used here.`);
    } else {
      onSelect(item);
    }
  };

  const sheets = {
    scanner: <ScanSheet onCode={handleCode} onClose={closeSheet} />,
    list: (
      <ItemPickerSheet
        isSelectable={isSelectable}
        locationId={locationId}
        onSelect={onSelect}
        onScan={openScanner}
        onCreate={name => openItemForm({initialValues: {name}})}
        onClose={closeSheet}
      />
    ),
  };

  return {openPicker: () => setOpenSheet('list'), openScanner, pickerElement: sheets[openSheet]};
};
