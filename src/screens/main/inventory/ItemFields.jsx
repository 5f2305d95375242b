import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useSelector, useStore} from 'react-redux';
import Columns from '../../../components/Columns';
import ChoiceField from '../../../components/forms/ChoiceField';
import CollapsibleSection from '../../../components/forms/CollapsibleSection';
import DecimalField from '../../../components/forms/DecimalField';
import FieldButton from '../../../components/forms/FieldButton';
import RepeatedFields from '../../../components/forms/RepeatedFields';
import SelectField from '../../../components/forms/SelectField';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import PartyField from '../../../components/pickers/PartyField';
import ScanSheet from '../../../components/scanner/ScanSheet';
import {usePermission} from '../../../hooks/usePermission';
import {selectItem, selectItemByBarcode, selectItemBySku} from '../../../redux/selectors/items';
import {selectItemBalances} from '../../../redux/selectors/stock';
import {toOptions} from '../../../utils/collections';
import {GST_RATE_OPTIONS, UNITS, UNIT_OPTIONS} from '../../../utils/gstCodes';
import {MAX_LENGTHS, validateHsn} from '../../../utils/validation';

const ITEM_KIND_OPTIONS = [
  {value: false, label: 'Goods'},
  {value: true, label: 'Service'},
];
const ZERO_RATE_OPTIONS = toOptions({
  taxable: 'Taxable at 0%',
  nil_rated: 'Nil rated',
  exempt: 'Exempt',
  non_gst: 'Outside GST',
});

const validateAlternateUnit = (uom, values) =>
  [values, ...values.alternate_units].filter(unit => unit.uom === uom).length > 1
    ? 'Each unit can be listed once.'
    : undefined;

const CodeFields = () => {
  const form = useFormContext();
  const store = useStore();
  const [isScannerOpen, setIsScannerOpen] = useState(false);

  const createUniquenessCheck = (selectItemByCode, label) => (code, values) => {
    const other = selectItemByCode(store.getState(), code);
    return other && other.id !== values.id ? `${other.name} already has this ${label}.` : undefined;
  };

  const handleScannedCode = code =>
    form.setValue('barcode', code, {shouldDirty: true, shouldValidate: true});

  return (
    <>
      <TextField
        name="sku"
        label="SKU"
        placeholder="Your own item code"
        autoCapitalize="characters"
        isRequired
        maxLength={MAX_LENGTHS.code}
        validate={createUniquenessCheck(selectItemBySku, 'SKU')}
      />
      <TextField
        name="barcode"
        label="Barcode"
        autoCapitalize="none"
        maxLength={64}
        validate={createUniquenessCheck(selectItemByBarcode, 'barcode')}
        accessory={
          <FieldButton
            icon="barcode-scan"
            label="Scan the code"
            onPress={() => setIsScannerOpen(true)}
          />
        }
      />
      {isScannerOpen && (
        <ScanSheet onCode={handleScannedCode} onClose={() => setIsScannerOpen(false)} />
      )}
    </>
  );
};

const StockFields = ({uom}) => (
  <>
    <DecimalField
      name="reorder_level"
      label="Reorder level"
      format="quantity"
      suffix={UNITS[uom].symbol}
      hint="Home warns you when stock falls to this."
    />
    <CollapsibleSection summary="Supplier, batches, other units">
      <PartyField name="preferred_supplier_id" type="supplier" label="Preferred supplier" />
      <DecimalField name="lead_time_days" label="Lead time" format="dayCount" />
      <SwitchField name="is_manufactured" label="We make this item" />
      <SwitchField
        name="is_batch_tracked"
        label="Track batches"
        hint="Heat or lot number, with an optional expiry"
      />
      <RepeatedFields
        name="alternate_units"
        entryLabel="Other unit"
        addLabel="Add another unit"
        newEntry={{uom: 'BOX', ratio: ''}}>
        {namePrefix => (
          <Columns>
            <SelectField
              name={`${namePrefix}uom`}
              label="Other unit"
              options={UNIT_OPTIONS}
              validate={validateAlternateUnit}
            />
            <DecimalField
              name={`${namePrefix}ratio`}
              label="Each holds"
              format="quantity"
              suffix={UNITS[uom].symbol}
              isRequired
              isPositive
            />
          </Columns>
        )}
      </RepeatedFields>
    </CollapsibleSection>
  </>
);

const ItemFields = () => {
  const [id, isService, uom, gstRate] = useWatch({name: ['id', 'is_service', 'uom', 'gst_rate']});
  const savedItem = useSelector(state => selectItem(state, id));
  const hasStockHistory = useSelector(state => selectItemBalances(state, id).length > 0);
  const canViewCost = usePermission('stock.view_cost');

  const validateUnit = value =>
    hasStockHistory && value !== savedItem.uom
      ? 'This cannot change once the item has had stock.'
      : undefined;

  return (
    <>
      {!hasStockHistory && (
        <ChoiceField
          name="is_service"
          label="Kind of item"
          options={ITEM_KIND_OPTIONS}
          isLabelHidden
        />
      )}
      <TextField name="name" label="Name" isRequired />
      <CodeFields />
      <SelectField name="uom" label="Unit" options={UNIT_OPTIONS} validate={validateUnit} />
      <Columns>
        <TextField
          name="hsn"
          label={isService ? 'SAC code' : 'HSN code'}
          inputMode="numeric"
          validate={validateHsn}
        />
        <SelectField name="gst_rate" label="GST rate" options={GST_RATE_OPTIONS} />
      </Columns>
      {gstRate === '0' && (
        <SelectField name="gst_treatment" label="In GST returns" options={ZERO_RATE_OPTIONS} />
      )}
      <Columns>
        <DecimalField name="sale_rate" label="Selling price" format="rate" />
        {canViewCost && <DecimalField name="purchase_rate" label="Purchase price" format="rate" />}
      </Columns>
      {!isService && <StockFields uom={uom} />}
    </>
  );
};

export default ItemFields;
