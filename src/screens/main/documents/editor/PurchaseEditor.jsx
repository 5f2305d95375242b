import {memo} from 'react';
import Columns from '../../../../components/Columns';
import Notice from '../../../../components/Notice';
import DateField from '../../../../components/forms/DateField';
import SwitchField from '../../../../components/forms/SwitchField';
import TextField from '../../../../components/forms/TextField';
import {selectCanViewAmounts} from '../../../../redux/selectors/documents';
import {selectParty} from '../../../../redux/selectors/parties';
import {hasInheritedTaxTerms} from '../../../../utils/documents';
import {MAX_LENGTHS} from '../../../../utils/validation';
import DeadlineField from './DeadlineField';
import DocumentLines from './DocumentLines';
import MoreDetailsSection from './MoreDetailsSection';
import PartySection from './PartySection';
import SupplyFields from './SupplyFields';

/** A purchase order, goods receipt, purchase bill or debit note. */
const PurchaseEditor = ({state, header, storedDocument}) => {
  const isBill = header.kind === 'PURCHASE_BILL';
  const deductsTds = isBill && Boolean(selectParty(state, header.party_id)?.tds_section);

  return (
    <>
      <PartySection state={state} header={header} type="supplier" />
      {isBill && (
        <Columns>
          <TextField
            name="supplier_bill_number"
            label="Bill number"
            autoCapitalize="characters"
            maxLength={MAX_LENGTHS.code}
            isRequired
          />
          <DateField name="supplier_bill_date" label="Bill date" isRequired />
        </Columns>
      )}
      <SupplyFields state={state} header={header} storedDocument={storedDocument} />
      <DocumentLines />
      {deductsTds && (
        <Notice
          icon="percent-outline"
          message="TDS is worked out when the bill is approved, and reduces what you pay."
        />
      )}
      <MoreDetailsSection kind={header.kind}>
        <DeadlineField header={header} />
        <TextField name="order_reference" label="Supplier's reference" />
        {selectCanViewAmounts(state, header.kind) && !hasInheritedTaxTerms(header) && (
          <>
            <SwitchField name="is_tax_inclusive" label="Rates include GST" />
            <SwitchField
              name="is_reverse_charge"
              label="Reverse charge"
              hint="You pay the GST to the government"
            />
          </>
        )}
      </MoreDetailsSection>
    </>
  );
};

export default memo(PurchaseEditor);
