import Columns from '../../../../components/Columns';
import Notice from '../../../../components/Notice';
import DateField from '../../../../components/forms/DateField';
import SwitchField from '../../../../components/forms/SwitchField';
import TextField from '../../../../components/forms/TextField';
import {selectParty} from '../../../../redux/selectors/parties';
import {hasInheritedTaxTerms, isPriced} from '../../../../utils/documents';
import {MAX_LENGTHS} from '../../../../utils/validation';
import TotalsCard from '../TotalsCard';
import DeadlineField from './DeadlineField';
import LinesSection from './LinesSection';
import MoreDetailsSection from './MoreDetailsSection';
import PartySection from './PartySection';
import SourceSection from './SourceSection';
import SupplyFields from './SupplyFields';

/** A purchase order, goods receipt, purchase bill or debit note. */
const PurchaseEditor = ({preview}) => {
  const {state, document} = preview;
  const isBill = document.kind === 'PURCHASE_BILL';
  const deductsTds = isBill && Boolean(selectParty(state, document.party_id)?.tds_section);

  return (
    <>
      <PartySection preview={preview} type="supplier" />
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
      <SupplyFields preview={preview} />
      <SourceSection preview={preview} />
      <LinesSection preview={preview} />
      <TotalsCard document={document} />
      {deductsTds && (
        <Notice
          icon="percent-outline"
          message="TDS is worked out when the bill is approved, and reduces what you pay."
        />
      )}
      <MoreDetailsSection kind={document.kind}>
        <DeadlineField document={document} />
        <TextField name="order_reference" label="Supplier's reference" />
        {isPriced(document) && !hasInheritedTaxTerms(document) && (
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

export default PurchaseEditor;
