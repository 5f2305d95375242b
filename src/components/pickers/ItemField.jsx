import {useSelector} from 'react-redux';
import {selectItem} from '../../redux/selectors/items';
import ChosenValueFrame from '../forms/ChosenValueFrame';
import {useField} from '../forms/useField';
import {useItemPicker} from './useItemPicker';

/** The value is an item's id, or null. `onChange` receives the item. */
const ItemField = ({name, label = 'Item', hint, isRequired, isSelectable, validate, onChange}) => {
  const field = useField({name, isRequired, validate, requiredMessage: 'Choose an item.'});
  const item = useSelector(state => selectItem(state, field.value));

  const handleSelect = selectedItem => {
    field.onChange(selectedItem?.id ?? null);
    onChange?.(selectedItem);
  };
  const {openPicker, pickerElement} = useItemPicker({onSelect: handleSelect, isSelectable});

  return (
    <>
      <ChosenValueFrame
        label={label}
        hint={hint}
        error={field.error}
        text={item?.name}
        onPress={openPicker}
        onClear={isRequired ? undefined : () => handleSelect(null)}
      />
      {pickerElement}
    </>
  );
};

export default ItemField;
