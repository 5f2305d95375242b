import {useState} from 'react';
import {useStore} from 'react-redux';
import {useCreateInPlace} from '../../hooks/useCreateInPlace';
import {selectItem, selectItemByScannedCode} from '../../redux/selectors/items';
import {showErrorToast} from '../../services/toasts';
import ScanSheet from '../scanner/ScanSheet';
import ItemPickerSheet from './ItemPickerSheet';

const includeEveryItem = () => true;

/** Returns the usable item with `code`. Otherwise it tells the user why, and returns undefined. */
export const findScannedItem = (state, code, isSelectable = includeEveryItem) => {
  const item = selectItemByScannedCode(state, code);
  if (item && !item.archived && isSelectable(item)) {
    return item;
  }
  showErrorToast(item ? `${item.name} cannot be used here.` : `No item has the code ${code}.`);
  return undefined;
};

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
    const item = findScannedItem(store.getState(), code, isSelectable);
    if (item) {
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

  return {openPicker: () => setOpenSheet('list'), pickerElement: sheets[openSheet]};
};
