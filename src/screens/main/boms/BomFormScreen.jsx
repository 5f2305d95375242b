import {useWatch} from 'react-hook-form';
import {useSelector, useStore} from 'react-redux';
import CollapsibleSection from '../../../components/forms/CollapsibleSection';
import DecimalField from '../../../components/forms/DecimalField';
import FormScreen from '../../../components/forms/FormScreen';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import ItemField from '../../../components/pickers/ItemField';
import {requireRecord} from '../../../components/requireRecord';
import {usePermission} from '../../../hooks/usePermission';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createBom, updateBom} from '../../../redux/operations/boms';
import {selectActiveBomsByItemId, selectBom} from '../../../redux/selectors/boms';
import {selectItem} from '../../../redux/selectors/items';
import {findComponentPath} from '../../../utils/boms';
import {UNITS} from '../../../utils/gstCodes';
import {isStockItem} from '../../../utils/stock';
import {MAX_LENGTHS} from '../../../utils/validation';
import BomCostCard from './BomCostCard';
import BomItemLines from './BomItemLines';
import BomOperationFields from './BomOperationFields';
import {toBomBody, toBomFormValues} from './bomFormValues';

const findByProductError = (itemId, finishedItemId) =>
  itemId === finishedItemId ? 'The finished item cannot be its own by-product.' : undefined;

const CostPreview = () => {
  const bom = toBomBody(useWatch(), true);
  return bom.lines.length > 0 && Number(bom.output_qty) > 0 && <BomCostCard bom={bom} />;
};

const BomFormScreen = ({navigation, route}) => {
  const bomId = route.params?.bomId;
  const store = useStore();
  const bom = useSelector(state => selectBom(state, bomId));
  const canViewCost = usePermission('stock.view_cost');
  const editor = useRecordForm({
    record: bom,
    toFormValues: toBomFormValues,
    toBody: values => toBomBody(values, canViewCost),
    buildCreate: body => createBom(store.getState(), body),
    buildUpdate: (record, body) => updateBom(store.getState(), record, body),
    successMessage: 'BOM saved',
    onCreated: id => navigation.replace('BomDetail', {bomId: id}),
  });
  const itemId = useWatch({control: editor.form.control, name: 'item_id'});
  const item = useSelector(state => selectItem(state, itemId));

  const findComponentError = (componentId, finishedItemId) => {
    const state = store.getState();
    const path = findComponentPath(selectActiveBomsByItemId(state), componentId, finishedItemId);
    const names = path && [finishedItemId, ...path].map(id => selectItem(state, id).name);
    return names && `An item cannot be made from itself: ${names.join(' → ')}.`;
  };

  return (
    <FormScreen
      title={bom ? 'Edit BOM' : 'New BOM'}
      subtitle={bom && item?.name}
      editor={editor}
      saveLabel="Save BOM">
      {!bom && (
        <ItemField name="item_id" label="Finished item" isSelectable={isStockItem} isRequired />
      )}
      <DecimalField
        name="output_qty"
        label="Output quantity"
        format="quantity"
        suffix={item && UNITS[item.uom].symbol}
        hint="The components below make this much."
        isRequired
        isPositive
      />
      <BomItemLines
        name="lines"
        title="Components"
        noun="component"
        findItemError={findComponentError}
        isRequired>
        {namePrefix => (
          <DecimalField
            name={`${namePrefix}scrap_pct`}
            label="Scrap"
            format="percent"
            placeholder="0"
          />
        )}
      </BomItemLines>
      <BomOperationFields />
      <BomItemLines
        name="by_products"
        title="By-products"
        noun="by-product"
        findItemError={findByProductError}>
        {namePrefix =>
          canViewCost && (
            <DecimalField
              name={`${namePrefix}rate`}
              label="Value per unit"
              format="rate"
              placeholder="0"
            />
          )
        }
      </BomItemLines>
      {canViewCost && <CostPreview />}
      <CollapsibleSection summary="Version name, default, notes">
        <TextField name="name" label="Version name" hint="Tells the BOMs of one item apart." />
        <SwitchField
          name="is_default"
          label="Default for this item"
          hint="Used in plans and as a sub-assembly"
        />
        <TextField name="notes" label="Notes" maxLength={MAX_LENGTHS.note} multiline />
      </CollapsibleSection>
    </FormScreen>
  );
};

export default requireRecord(BomFormScreen, {
  title: 'Edit BOM',
  idParam: 'bomId',
  selectRecord: selectBom,
});
