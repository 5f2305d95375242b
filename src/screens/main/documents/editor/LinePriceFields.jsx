import Columns from '../../../../components/Columns';
import Notice from '../../../../components/Notice';
import DecimalField from '../../../../components/forms/DecimalField';
import SelectField from '../../../../components/forms/SelectField';
import {formatRatePlaceholder} from '../../../../components/forms/amountMask';
import {selectItem} from '../../../../redux/selectors/items';
import {selectParty} from '../../../../redux/selectors/parties';
import {selectLastRateLookup, selectRateLookup} from '../../../../redux/selectors/pricing';
import {formatDate} from '../../../../utils/dates';
import {DOCUMENT_KINDS} from '../../../../utils/documentKinds';
import {getIncludedGstRate} from '../../../../utils/documentTotals';
import {
  hasInheritedTaxTerms,
  isRateDifference,
  isUnregisteredSale,
} from '../../../../utils/documents';
import {GST_RATE_OPTIONS} from '../../../../utils/gstCodes';
import {formatNumber, formatRate, getSingularSymbol} from '../../../../utils/numberFormat';
import {isRateRequired} from './lineRules';

const describeLastRate = ({rate, uom, discount_pct, date}) => {
  const discount = Number(discount_pct) > 0 ? ` less ${formatNumber(discount_pct)}%` : '';
  return `Last rate: ${formatRate(rate)}/${getSingularSymbol(uom)}${discount} on ${formatDate(date)}`;
};

const getRateLabel = (document, input) => {
  const itemLabel = isRateDifference(document) ? 'Difference in rate' : 'Rate';
  const label = input.item_id ? itemLabel : 'Amount';
  return getIncludedGstRate(document, input.gst_rate).gt(0) ? `${label} with GST` : label;
};

/** An empty rate takes the default, which shows as the placeholder. */
const LinePriceFields = ({preview, input}) => {
  const {state, document, buildLine} = preview;
  const {side} = DOCUMENT_KINDS[document.kind];
  const party = selectParty(state, document.party_id);
  const item = selectItem(state, input.item_id);
  const defaultLine = buildLine({...input, rate: null});
  const lastRate = selectLastRateLookup(state)({
    side,
    partyId: document.party_id,
    itemId: input.item_id,
  });
  const needsRate = isRateRequired(preview, input);
  const usesListRate = item && input.rate === null && !needsRate && !input.source_line_id;
  const priceListName =
    usesListRate &&
    selectRateLookup(state)({side, party, item, baseQty: defaultLine.base_qty})?.priceListName;
  const hasFixedGstRate =
    hasInheritedTaxTerms(document) ||
    isUnregisteredSale(document) ||
    defaultLine.gst_treatment !== 'taxable';

  return (
    <>
      <DecimalField
        name="rate"
        label={getRateLabel(document, input)}
        format="rate"
        isRequired={needsRate}
        placeholder={needsRate ? undefined : formatRatePlaceholder(defaultLine.rate)}
        suffix={item && `/${getSingularSymbol(input.uom)}`}
        hint={priceListName && `From the price list ${priceListName}`}
      />
      {lastRate && <Notice icon="history" message={describeLastRate(lastRate)} />}
      <Columns>
        <DecimalField name="discount_pct" label="Discount" format="percent" placeholder="0" />
        {!hasFixedGstRate && (
          <SelectField name="gst_rate" label="GST rate" options={GST_RATE_OPTIONS} isRequired />
        )}
      </Columns>
    </>
  );
};

export default LinePriceFields;
