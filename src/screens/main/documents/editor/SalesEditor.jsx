import {memo} from 'react';
import SelectField from '../../../../components/forms/SelectField';
import SwitchField from '../../../../components/forms/SwitchField';
import TextField from '../../../../components/forms/TextField';
import {selectUsers} from '../../../../redux/selectors/company';
import {selectParty} from '../../../../redux/selectors/parties';
import {toRecordOptions} from '../../../../utils/collections';
import {isZeroRatedCategory} from '../../../../utils/documentTotals';
import {hasInheritedTaxTerms, isExportSale, isUnregisteredSale} from '../../../../utils/documents';
import DeadlineField from './DeadlineField';
import DocumentLines from './DocumentLines';
import MoreDetailsSection from './MoreDetailsSection';
import PartySection from './PartySection';
import ShippingFields from './ShippingFields';
import SupplyFields from './SupplyFields';

// An export invoice must name the country, and an order can become one without an editor.
const DESTINATION_KINDS = ['SO', 'INVOICE'];

/** A quotation, sales order, delivery challan, invoice or credit note. */
const SalesEditor = ({state, header, storedDocument}) => {
  const salespeople = selectUsers(state).filter(user => user.active);
  const hasOwnTaxTerms = !hasInheritedTaxTerms(header) && !isUnregisteredSale(header);

  return (
    <>
      <PartySection state={state} header={header} type="customer" />
      <SupplyFields state={state} header={header} storedDocument={storedDocument} />
      {isExportSale(header) && (
        <TextField
          name="destination_country"
          label="Country of destination"
          autoCapitalize="words"
          isRequired={DESTINATION_KINDS.includes(header.kind) && !header.is_opening}
        />
      )}
      {hasOwnTaxTerms && isZeroRatedCategory(header.gst_category) && (
        <SwitchField
          name="is_under_lut"
          label="Under letter of undertaking"
          hint="No IGST is charged"
        />
      )}
      <DocumentLines />
      <MoreDetailsSection kind={header.kind}>
        <DeadlineField header={header} />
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
        <ShippingFields savedAddresses={selectParty(state, header.party_id)?.shipping_addresses} />
      </MoreDetailsSection>
    </>
  );
};

export default memo(SalesEditor);
