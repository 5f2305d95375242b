import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import Stack from '../../../components/Stack';
import FormScreen from '../../../components/forms/FormScreen';
import TextField from '../../../components/forms/TextField';
import StoreField from '../../../components/pickers/StoreField';
import ScanSheet from '../../../components/scanner/ScanSheet';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {usePermission} from '../../../hooks/usePermission';
import {issueMaterial, returnMaterial} from '../../../redux/operations/workOrders';
import {selectItem, selectItemByScannedCode} from '../../../redux/selectors/items';
import {selectItemStock} from '../../../redux/selectors/stock';
import {showErrorToast, showSuccessToast} from '../../../services/toasts';
import {getCurrentTimestamp} from '../../../utils/clock';
import {clampToZero, parseDecimal} from '../../../utils/decimal';
import {formatQuantity} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {MAX_LENGTHS} from '../../../utils/validation';
import {describeOrder, getHeldQty, getUnissuedQty} from '../../../utils/workOrders';
import MaterialQuantityField from './MaterialQuantityField';
import WorkOrderLoader from './WorkOrderLoader';
import {buildBlankTexts, toMaterialLines} from './materialFormValues';

const ISSUE = {
  title: 'Issue material',
  storeLabel: 'From',
  successMessage: 'Material issued',
  buildOperation: issueMaterial,
  getFullQty: getUnissuedQty,
};

const RETURN = {
  title: 'Return material',
  storeLabel: 'To',
  successMessage: 'Material returned',
  buildOperation: returnMaterial,
  getFullQty: (_, material) => clampToZero(getHeldQty(material).minus(material.pending_qty)),
};

const MaterialFields = ({order, material, isReturn}) => {
  const locationId = useWatch({name: 'location_id'});
  const item = useSelector(state => selectItem(state, material.item_id));
  const stock = useSelector(state => selectItemStock(state, material.item_id, locationId));
  const canViewStock = usePermission('stock.view');
  const formatQty = qty => formatQuantity(qty, material.uom);
  const heldQty = getHeldQty(material);
  const issueHint = joinDetails(
    `${formatQty(getUnissuedQty(order, material))} to issue`,
    canViewStock && `${formatQty(stock.qty)} in store`,
  );

  const validateReturn = text =>
    parseDecimal(text).gt(heldQty) ? `This order holds only ${formatQty(heldQty)}.` : undefined;

  return (
    <Stack gap="sm">
      <MaterialQuantityField
        material={material}
        hint={isReturn ? `${formatQty(heldQty)} with this order` : issueHint}
        validate={isReturn ? validateReturn : undefined}
      />
      {item?.is_batch_tracked && (
        <TextField
          name={`batch_numbers.${item.id}`}
          label={`Batch of ${item.name}`}
          placeholder="Earliest expiry"
          autoCapitalize="characters"
          maxLength={MAX_LENGTHS.code}
        />
      )}
    </Stack>
  );
};

const MaterialMoveForm = ({order, getState, isReturn}) => {
  const {title, storeLabel, successMessage, buildOperation, getFullQty} = isReturn ? RETURN : ISSUE;
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const editor = useOperationForm({
    getDefaultValues: () => ({
      location_id: order.location_id,
      quantities: buildBlankTexts(order.materials),
      batch_numbers: buildBlankTexts(order.materials),
    }),
    buildOperation: ({location_id, quantities, batch_numbers}) => {
      const lines = toMaterialLines(quantities)
        .filter(line => Number(line.qty) > 0)
        .map(line => ({...line, batch_number: batch_numbers[line.item_id].trim()}));
      return lines.length > 0
        ? buildOperation(getState(), order, {lines, location_id, at: getCurrentTimestamp()})
        : showErrorToast('Enter the quantity of at least one material.');
    },
    successMessage,
  });

  const fillQuantity = material => {
    const text = getFullQty(order, material).toFixed();
    editor.form.setValue(`quantities.${material.item_id}`, text, {
      shouldDirty: true,
      shouldValidate: true,
    });
  };

  const handleCode = code => {
    const item = selectItemByScannedCode(getState(), code);
    const material = order.materials.find(({item_id}) => item_id === item?.id);
    if (!material) {
      showErrorToast(item ? `${item.name} is not on this order.` : `No item has the code ${code}.`);
      return;
    }
    if (!editor.form.getValues(`quantities.${item.id}`)) {
      fillQuantity(material);
    }
    showSuccessToast(`${item.name} added. Check its quantity.`);
  };

  return (
    <FormScreen title={title} subtitle={describeOrder(order)} editor={editor} saveLabel={title}>
      <StoreField name="location_id" label={storeLabel} branchId={order.branch_id} />
      <Columns>
        <Button
          variant="secondary"
          icon="barcode-scan"
          label="Scan"
          onPress={() => setIsScannerOpen(true)}
        />
        <Button
          variant="secondary"
          icon="playlist-check"
          label="Fill all"
          onPress={() => order.materials.forEach(fillQuantity)}
        />
      </Columns>
      {order.materials.map(material => (
        <MaterialFields key={material.id} order={order} material={material} isReturn={isReturn} />
      ))}
      {isScannerOpen && <ScanSheet onCode={handleCode} onClose={() => setIsScannerOpen(false)} />}
    </FormScreen>
  );
};

const MaterialMoveScreen = ({route}) => (
  <WorkOrderLoader title="Material" route={route}>
    {(order, getState) => (
      <MaterialMoveForm order={order} getState={getState} isReturn={route.params.isReturn} />
    )}
  </WorkOrderLoader>
);

export default MaterialMoveScreen;
