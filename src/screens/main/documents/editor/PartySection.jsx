import {useFormContext} from 'react-hook-form';
import ListRow from '../../../../components/ListRow';
import RowGroup from '../../../../components/RowGroup';
import Stack from '../../../../components/Stack';
import FieldMessage from '../../../../components/forms/FieldMessage';
import {useField} from '../../../../components/forms/useField';
import {usePartyPicker} from '../../../../components/pickers/usePartyPicker';
import {getDefaultPlaceOfSupply} from '../../../../redux/operations/documentRecord';
import {selectBranch} from '../../../../redux/selectors/company';
import {selectDocument} from '../../../../redux/selectors/documents';
import {selectParty, selectPartyBalance} from '../../../../redux/selectors/parties';
import {STATE_NAMES} from '../../../../utils/gstCodes';
import {formatCount, formatRupees} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';

const describeParty = (party, {net}) =>
  joinDetails(
    STATE_NAMES[party.state_code],
    !net.eq(0) && `${net.gt(0) ? 'owes' : 'you owe'} ${formatRupees(net.abs())}`,
    party.credit_days > 0 && formatCount(party.credit_days, 'day'),
  );

/** `type` is "customer" or "supplier". A source document fixes the party. */
const PartySection = ({state, header, type}) => {
  const {setValue} = useFormContext();
  const field = useField({
    name: 'party_id',
    isRequired: true,
    requiredMessage: `Choose a ${type}.`,
  });
  const party = selectParty(state, field.value);
  const isFixed = Boolean(selectDocument(state, header.source_doc_id)?.party_id);

  const handleSelect = selectedParty => {
    field.onChange(selectedParty.id);
    setValue(
      'place_of_supply',
      getDefaultPlaceOfSupply(header.kind, selectBranch(state, header.branch_id), selectedParty),
    );
    setValue('has_shipping_address', false);
    setValue('is_under_lut', false);
  };

  const {openPicker, pickerElement} = usePartyPicker({type, onSelect: handleSelect});

  return (
    <Stack gap="none">
      <RowGroup>
        <ListRow
          icon="domain"
          iconTone={field.error ? 'danger' : 'info'}
          title={party?.name ?? `Choose a ${type}`}
          subtitle={
            party
              ? describeParty(party, selectPartyBalance(state, party.id))
              : 'Search, or add a new one'
          }
          onPress={isFixed ? undefined : openPicker}
        />
      </RowGroup>
      <FieldMessage error={field.error} />
      {pickerElement}
    </Stack>
  );
};

export default PartySection;
