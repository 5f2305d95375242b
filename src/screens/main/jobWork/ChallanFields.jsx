import Columns from '../../../components/Columns';
import CollapsibleSection from '../../../components/forms/CollapsibleSection';
import DateField from '../../../components/forms/DateField';
import TextField from '../../../components/forms/TextField';
import StoreField from '../../../components/pickers/StoreField';
import {getBusinessDate} from '../../../utils/dates';
import {MAX_LENGTHS} from '../../../utils/validation';
import PostingDateField from '../accounts/vouchers/PostingDateField';

const CODE_PROPS = {autoCapitalize: 'characters', maxLength: MAX_LENGTHS.code};

const validatePartyDate = (date, values) =>
  date > values.date ? 'This cannot be after the material arrived.' : undefined;

const validateEntryDate = date =>
  date > getBusinessDate() ? 'The date cannot be in the future.' : undefined;

export const EntryDateField = () => <PostingDateField validate={validateEntryDate} />;

/** The header of a challan that we issue, or with `isReceipt` of one that the party issued. */
const ChallanFields = ({card, isReceipt}) => (
  <>
    <Columns>
      <EntryDateField />
      {isReceipt ? (
        <TextField name="party_challan_number" label="Their challan" {...CODE_PROPS} />
      ) : (
        <TextField name="vehicle_number" label="Vehicle number" {...CODE_PROPS} />
      )}
    </Columns>
    <CollapsibleSection summary={card.direction === 'outward' ? 'Location and notes' : 'Notes'}>
      {isReceipt && (
        <DateField
          name="party_challan_date"
          label="Their challan date"
          validate={validatePartyDate}
        />
      )}
      {card.direction === 'outward' && <StoreField name="location_id" branchId={card.branch_id} />}
      <TextField name="notes" label="Notes" maxLength={MAX_LENGTHS.note} multiline />
    </CollapsibleSection>
  </>
);

export default ChallanFields;
