import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import ChoiceField from '../../../components/forms/ChoiceField';
import DecimalField from '../../../components/forms/DecimalField';
import FormScreen from '../../../components/forms/FormScreen';
import SwitchField from '../../../components/forms/SwitchField';
import {requireRecord} from '../../../components/requireRecord';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {changeAllRates} from '../../../redux/operations/priceLists';
import {selectItemsById} from '../../../redux/selectors/items';
import {selectPriceList} from '../../../redux/selectors/pricing';
import {toOptions} from '../../../utils/collections';
import {ZERO, parseDecimal} from '../../../utils/decimal';
import {formatCount, formatQuantity, formatRate} from '../../../utils/numberFormat';
import {calculateChangedRate} from '../../../utils/priceLists';

const PREVIEW_LINE_COUNT = 6;
const DIRECTION_OPTIONS = toOptions({raise: 'Raise', lower: 'Lower'});

const toChangeBody = ({direction, change_pct, is_rounded_to_rupee}) => ({
  change_pct: (parseDecimal(change_pct) ?? ZERO).times(direction === 'raise' ? 1 : -1).toFixed(),
  is_rounded_to_rupee,
});

const BulkRateChangeScreen = ({route}) => {
  const {priceListId} = route.params;
  const priceList = useSelector(state => selectPriceList(state, priceListId));
  const itemsById = useSelector(selectItemsById);
  const editor = useOperationForm({
    getDefaultValues: () => ({direction: 'raise', change_pct: '', is_rounded_to_rupee: false}),
    buildOperation: values => changeAllRates(priceList, toChangeBody(values)),
    successMessage: 'Rates changed',
  });
  const change = toChangeBody(useWatch({control: editor.form.control}));

  const validateChange = (_, values) => {
    const body = toChangeBody(values);
    const becomesZero = ({rate}) =>
      Number(rate) > 0 && Number(calculateChangedRate(rate, body)) === 0;
    return priceList.lines.some(becomesZero) ? 'Some rates would become zero.' : undefined;
  };

  const renderPreviewRow = ({item_id, min_qty, rate}) => {
    const {name, sku, uom} = itemsById.get(item_id);
    return (
      <ListRow
        key={`${item_id}:${min_qty}`}
        title={name}
        subtitle={Number(min_qty) > 0 ? `From ${formatQuantity(min_qty, uom)}` : sku}
        value={formatRate(calculateChangedRate(rate, change))}
        valueDetail={`now ${formatRate(rate)}`}
      />
    );
  };

  return (
    <FormScreen
      title="Change all rates"
      subtitle={priceList.name}
      editor={editor}
      saveLabel={`Change ${formatCount(priceList.lines.length, 'rate')}`}>
      <ChoiceField name="direction" label="Direction" options={DIRECTION_OPTIONS} isLabelHidden />
      <DecimalField
        name="change_pct"
        label="By"
        format="percent"
        validate={validateChange}
        isPositive
        isRequired
      />
      <SwitchField name="is_rounded_to_rupee" label="Round to the rupee" />
      <Section title="For example">
        <RowGroup>{priceList.lines.slice(0, PREVIEW_LINE_COUNT).map(renderPreviewRow)}</RowGroup>
      </Section>
    </FormScreen>
  );
};

export default requireRecord(BulkRateChangeScreen, {
  title: 'Change all rates',
  idParam: 'priceListId',
  selectRecord: selectPriceList,
});
