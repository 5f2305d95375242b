import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {useCreateInPlace} from '../../hooks/useCreateInPlace';
import {usePermission} from '../../hooks/usePermission';
import {selectActiveParties, selectParty} from '../../redux/selectors/parties';
import {sortRecords} from '../../utils/collections';
import {PARTY_TYPE_LABELS} from '../../utils/parties';
import {searchParties} from '../../utils/search';
import Button from '../Button';
import PartyRow from '../records/PartyRow';
import PickerSheet from './PickerSheet';

/**
 * Chooses or creates a party, and calls `onSelect(party)`. Parties of `type` come first; the rest
 * follow, because a customer can also be bought from. Render `pickerElement` in the screen.
 */
export const usePartyPicker = ({type, onSelect}) => {
  const activeParties = useSelector(selectActiveParties);
  const canCreateParty = usePermission('party.create');
  const [isOpen, setIsOpen] = useState(false);
  const openPartyForm = useCreateInPlace('PartyForm', selectParty, onSelect);
  const parties = useMemo(
    () => sortRecords(activeParties, party => party.type !== type),
    [activeParties, type],
  );
  const typeLabel = PARTY_TYPE_LABELS[type].toLowerCase();

  const handleSelect = party => {
    setIsOpen(false);
    onSelect(party);
  };

  const handleCreate = name => {
    setIsOpen(false);
    openPartyForm({initialValues: {type, name}});
  };

  const renderFooter = query =>
    canCreateParty && (
      <Button
        variant="secondary"
        icon="plus"
        label={`New ${typeLabel}`}
        onPress={() => handleCreate(query)}
      />
    );

  const pickerElement = isOpen && (
    <PickerSheet
      title={`Choose a ${typeLabel}`}
      records={parties}
      search={searchParties}
      searchPlaceholder="Name, GSTIN, phone or city"
      renderRow={party => <PartyRow party={party} onPress={() => handleSelect(party)} />}
      renderFooter={renderFooter}
      onClose={() => setIsOpen(false)}
    />
  );

  return {openPicker: () => setIsOpen(true), pickerElement};
};
