import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import SelectField from '../../../components/forms/SelectField';
import {selectPriceLists} from '../../../redux/selectors/pricing';
import {toRecordOptions} from '../../../utils/collections';
import {getPriceListSide} from '../../../utils/priceLists';

const NO_PRICE_LIST = {value: '', label: "Each item's own rate"};

const PartyPriceListField = () => {
  const [type, priceListId] = useWatch({name: ['type', 'price_list_id']});
  const side = getPriceListSide(type);
  const priceLists = useSelector(selectPriceLists).filter(
    priceList => priceList.id === priceListId || (priceList.side === side && !priceList.archived),
  );

  return priceLists.length > 0 ? (
    <SelectField
      name="price_list_id"
      label="Price list"
      options={[NO_PRICE_LIST, ...toRecordOptions(priceLists)]}
    />
  ) : null;
};

export default PartyPriceListField;
