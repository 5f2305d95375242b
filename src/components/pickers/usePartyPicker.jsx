import {useState} from 'react';
import {useCreateInPlace} from '../../hooks/useCreateInPlace';
import {selectParty} from '../../redux/selectors/parties';
import PartyPickerSheet from './PartyPickerSheet';

/** Chooses or creates a party, and calls `onSelect(party)`. Render `pickerElement` in the screen. */
export const usePartyPicker = ({type, onSelect}) => {
  const [isOpen, setIsOpen] = useState(false);
  const openPartyForm = useCreateInPlace('PartyForm', selectParty, onSelect);

  const handleSelect = party => {
    setIsOpen(false);
    onSelect(party);
  };

  const handleCreate = name => {
    setIsOpen(false);
    openPartyForm({initialValues: {type, name}});
  };

  const pickerElement = isOpen && (
    <PartyPickerSheet
      type={type}
      onSelect={handleSelect}
      onCreate={handleCreate}
      onClose={() => setIsOpen(false)}
    />
  );

  return {openPicker: () => setIsOpen(true), pickerElement};
};
