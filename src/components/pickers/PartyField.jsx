import {useSelector} from 'react-redux';
import {selectParty} from '../../redux/selectors/parties';
import {PARTY_TYPE_LABELS} from '../../utils/parties';
import ChosenValueFrame from '../forms/ChosenValueFrame';
import {useField} from '../forms/useField';
import {usePartyPicker} from './usePartyPicker';

/** The value is a party's id, or null. `onChange` receives the party. */
const PartyField = ({
  name,
  type,
  label = PARTY_TYPE_LABELS[type],
  hint,
  isRequired,
  validate,
  onChange,
}) => {
  const field = useField({name, isRequired, validate, requiredMessage: 'Choose a party.'});
  const party = useSelector(state => selectParty(state, field.value));

  const handleSelect = selectedParty => {
    field.onChange(selectedParty?.id ?? null);
    onChange?.(selectedParty);
  };
  const {openPicker, pickerElement} = usePartyPicker({type, onSelect: handleSelect});

  return (
    <>
      <ChosenValueFrame
        label={label}
        hint={hint}
        error={field.error}
        text={party?.name}
        onPress={openPicker}
        onClear={isRequired ? undefined : () => handleSelect(null)}
      />
      {pickerElement}
    </>
  );
};

export default PartyField;
