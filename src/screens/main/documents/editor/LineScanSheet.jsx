import {useState} from 'react';
import Button from '../../../../components/Button';
import Sheet from '../../../../components/Sheet';
import {findScannedItem} from '../../../../components/pickers/useItemPicker';
import BarcodeScanner from '../../../../components/scanner/BarcodeScanner';
import {showErrorToast} from '../../../../services/toasts';
import {toDecimal} from '../../../../utils/decimal';
import {formatQuantity} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import {buildItemInput, findExcessError} from './lineRules';

/** Stays open, and adds one of the item's own unit for each scan. */
const LineScanSheet = ({preview, inputs, isSelectable, onSave, onClose}) => {
  const [caption, setCaption] = useState('');

  const handleCode = code => {
    const item = findScannedItem(preview.state, code, isSelectable);
    if (!item) {
      return;
    }
    const existingInput = inputs.findLast(
      ({item_id, uom}) => item_id === item.id && uom === item.uom,
    );
    const qty = toDecimal(existingInput?.qty).plus(1).toFixed();
    const input = {...(existingInput ?? buildItemInput(preview, item)), qty, uom: item.uom};
    const excessError = findExcessError(preview, preview.buildLine(input));
    if (excessError) {
      showErrorToast(`${item.name}: ${excessError}.`);
      return;
    }
    onSave(input);
    setCaption(joinDetails(formatQuantity(qty, item.uom), item.name));
  };

  return (
    <Sheet
      title="Scan items"
      isFullHeight
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}>
      <BarcodeScanner caption={caption} onCode={handleCode} />
    </Sheet>
  );
};

export default LineScanSheet;
