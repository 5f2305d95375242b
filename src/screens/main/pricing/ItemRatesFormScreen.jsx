import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Columns from '../../../components/Columns';
import Notice from '../../../components/Notice';
import DecimalField from '../../../components/forms/DecimalField';
import FormScreen from '../../../components/forms/FormScreen';
import RemoveRecordButton from '../../../components/forms/RemoveRecordButton';
import RepeatedFields from '../../../components/forms/RepeatedFields';
import ItemField from '../../../components/pickers/ItemField';
import {requireRecord} from '../../../components/requireRecord';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {setItemRates} from '../../../redux/operations/priceLists';
import {selectItem} from '../../../redux/selectors/items';
import {selectPriceList} from '../../../redux/selectors/pricing';
import {toFieldText, toRequestDecimal} from '../../../utils/decimal';
import {UNITS} from '../../../utils/gstCodes';
import {formatRate} from '../../../utils/numberFormat';
import {findRate, groupBreaksByItemId} from '../../../utils/priceLists';

const NEW_BREAK = {min_qty: '', rate: ''};

const toBreakValues = ({min_qty, rate}) => ({
  min_qty: Number(min_qty) > 0 ? toFieldText(min_qty) : '',
  rate: toFieldText(rate),
});

const toBreakBody = ({min_qty, rate}) => ({
  min_qty: toRequestDecimal(min_qty) ?? '0',
  rate: toRequestDecimal(rate),
});

const validateDistinctBreaks = (_, {lines}) =>
  new Set(lines.map(line => toBreakBody(line).min_qty)).size < lines.length
    ? 'Give each rate its own starting quantity.'
    : undefined;

const ItemRatesFormScreen = ({route}) => {
  const {priceListId, itemId} = route.params;
  const priceList = useSelector(state => selectPriceList(state, priceListId));
  const getBreakValues = id =>
    groupBreaksByItemId(priceList.lines ?? [])
      .get(id)
      ?.map(toBreakValues);
  const editor = useOperationForm({
    getDefaultValues: () => ({
      item_id: itemId ?? null,
      lines: getBreakValues(itemId) ?? [NEW_BREAK],
    }),
    buildOperation: ({item_id, lines}) => setItemRates(priceList, item_id, lines.map(toBreakBody)),
    successMessage: 'Rates saved',
  });
  const selectedItemId = useWatch({control: editor.form.control, name: 'item_id'});
  const item = useSelector(state => selectItem(state, selectedItemId));

  const ownRate = item && findRate({side: priceList.side, item})?.rate;

  const handleItemChange = ({id}) => {
    const storedBreaks = getBreakValues(id);
    if (storedBreaks) {
      editor.form.setValue('lines', storedBreaks);
    }
  };

  const renderBreakFields = namePrefix => (
    <Columns>
      <DecimalField
        name={`${namePrefix}min_qty`}
        label="From quantity"
        format="quantity"
        placeholder="Any"
        suffix={item && UNITS[item.uom].symbol}
      />
      <DecimalField
        name={`${namePrefix}rate`}
        label="Rate before GST"
        format="rate"
        validate={validateDistinctBreaks}
        isRequired
      />
    </Columns>
  );

  const removeButton = itemId && (
    <RemoveRecordButton
      label="Remove from list"
      title={`Remove from ${priceList.name}?`}
      message="New documents will use the item's own rate."
      editor={editor}
      buildOperation={() => setItemRates(priceList, itemId, [])}
    />
  );

  return (
    <FormScreen
      title={itemId ? item?.name : 'Add item'}
      subtitle={priceList.name}
      actions={removeButton}
      editor={editor}
      saveLabel="Save rates">
      {!itemId && <ItemField name="item_id" onChange={handleItemChange} isRequired />}
      {ownRate ? (
        <Notice
          tone="info"
          icon="tag-outline"
          message={`Without this list, the rate is ${formatRate(ownRate)}.`}
        />
      ) : null}
      <RepeatedFields
        name="lines"
        entryLabel="Rate"
        addLabel="Add a quantity break"
        newEntry={NEW_BREAK}>
        {renderBreakFields}
      </RepeatedFields>
    </FormScreen>
  );
};

export default requireRecord(ItemRatesFormScreen, {
  title: 'Rates',
  idParam: 'priceListId',
  selectRecord: selectPriceList,
});
