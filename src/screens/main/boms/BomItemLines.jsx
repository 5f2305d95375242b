import {useFieldArray, useFormState} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Columns from '../../../components/Columns';
import IconButton from '../../../components/IconButton';
import Section from '../../../components/Section';
import DecimalField from '../../../components/forms/DecimalField';
import FieldMessage from '../../../components/forms/FieldMessage';
import {useField} from '../../../components/forms/useField';
import {useItemPicker} from '../../../components/pickers/useItemPicker';
import {selectItem} from '../../../redux/selectors/items';
import {showErrorToast} from '../../../services/toasts';
import {spacing} from '../../../theme';
import {UNITS} from '../../../utils/gstCodes';
import {isStockItem} from '../../../utils/stock';
import {MAX_LINE_COUNT} from '../../../utils/validation';
import {toLineValues} from './bomFormValues';

const ItemLineCard = ({namePrefix, findItemError, onRemove, children}) => {
  const itemField = useField({
    name: `${namePrefix}item_id`,
    validate: (itemId, values) => findItemError(itemId, values.item_id),
  });
  const item = useSelector(state => selectItem(state, itemField.value));
  const itemName = item?.name ?? 'Unknown item';
  const removeButton = (
    <IconButton
      icon="trash-can-outline"
      label={`Remove ${itemName}`}
      onPress={onRemove}
      style={styles.removeButton}
    />
  );

  return (
    <Card title={itemName} accessory={removeButton}>
      <FieldMessage error={itemField.error} />
      <Columns>
        <DecimalField
          name={`${namePrefix}qty`}
          label="Quantity"
          format="quantity"
          suffix={item && UNITS[item.uom].symbol}
          isRequired
          isPositive
        />
        {children}
      </Columns>
    </Card>
  );
};

/** Edits a BOM's components or by-products. `children(namePrefix)` stands beside the quantity. */
const BomItemLines = ({name, title, noun, isRequired, findItemError, children}) => {
  const {fields, append, remove} = useFieldArray({
    name,
    keyName: 'fieldKey',
    rules: {required: isRequired && `Add at least one ${noun}.`},
  });
  const {errors} = useFormState({name});

  const handleSelect = item =>
    fields.some(line => line.item_id === item.id)
      ? showErrorToast(`${item.name} is already listed.`)
      : append(toLineValues({item_id: item.id}), {focusName: `${name}.${fields.length}.qty`});
  const {openPicker, pickerElement} = useItemPicker({
    onSelect: handleSelect,
    isSelectable: isStockItem,
  });

  return (
    <Section title={title}>
      {fields.map(({fieldKey}, index) => (
        <ItemLineCard
          key={fieldKey}
          namePrefix={`${name}.${index}.`}
          findItemError={findItemError}
          onRemove={() => remove(index)}>
          {children(`${name}.${index}.`)}
        </ItemLineCard>
      ))}
      <FieldMessage error={errors[name]?.root?.message} />
      {fields.length < MAX_LINE_COUNT && (
        <Button variant="secondary" icon="plus" label={`Add ${noun}`} onPress={openPicker} />
      )}
      {pickerElement}
    </Section>
  );
};

const styles = StyleSheet.create({
  removeButton: {margin: -spacing.md},
});

export default BomItemLines;
