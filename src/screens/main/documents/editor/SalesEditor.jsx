import SelectField from '../../../../components/forms/SelectField';
import SwitchField from '../../../../components/forms/SwitchField';
import TextField from '../../../../components/forms/TextField';
import {selectUsers} from '../../../../redux/selectors/company';
import {selectParty} from '../../../../redux/selectors/parties';
import {toRecordOptions} from '../../../../utils/collections';
import {isZeroRatedCategory} from '../../../../utils/documentTotals';
import {hasInheritedTaxTerms, isExportSale, isUnregisteredSale} from '../../../../utils/documents';
import TotalsCard from '../TotalsCard';
import DeadlineField from './DeadlineField';
import LinesSection from './LinesSection';
import MoreDetailsSection from './MoreDetailsSection';
import PartySection from './PartySection';
import ShippingFields from './ShippingFields';
import SourceSection from './SourceSection';
import SupplyFields from './SupplyFields';

// An export invoice must name the country, and an order can become one without an editor.
const DESTINATION_KINDS = ['SO', 'INVOICE'];

/** A quotation, sales order, delivery challan, invoice or credit note. */
const SalesEditor = ({preview}) => {
  const {state, document} = preview;
  const salespeople = selectUsers(state).filter(user => user.active);
  const hasOwnTaxTerms = !hasInheritedTaxTerms(document) && !isUnregisteredSale(document);

  return (
    <>
      <PartySection preview={preview} type="customer" />
      <SupplyFields preview={preview} />
      {isExportSale(document) && (
        <TextField
          name="destination_country"
          label="Country of destination"
          autoCapitalize="words"
          isRequired={DESTINATION_KINDS.includes(document.kind) && !document.is_opening}
        />
      )}
      {hasOwnTaxTerms && isZeroRatedCategory(document.gst_category) && (
        <SwitchField
          name="is_under_lut"
          label="Under letter of undertaking"
          hint="No IGST is charged"
        />
      )}
      <SourceSection preview={preview} />
      <LinesSection preview={preview} />
      <TotalsCard document={document} />
      <MoreDetailsSection kind={document.kind}>
        <DeadlineField document={document} />
        <TextField
          name="order_reference"
          label="Order reference"
          hint="The customer's own order number."
        />
        <SelectField
          name="salesperson_id"
          label="Salesperson"
          options={toRecordOptions(salespeople)}
        />
        {hasOwnTaxTerms && <SwitchField name="is_tax_inclusive" label="Rates include GST" />}
        <ShippingFields
          savedAddresses={selectParty(state, document.party_id)?.shipping_addresses}
        />
      </MoreDetailsSection>
    </>
  );
};

export default SalesEditor;
