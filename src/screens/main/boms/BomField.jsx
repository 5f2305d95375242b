import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import ChosenValueFrame from '../../../components/forms/ChosenValueFrame';
import {useField} from '../../../components/forms/useField';
import PickerSheet from '../../../components/pickers/PickerSheet';
import {useCreateInPlace} from '../../../hooks/useCreateInPlace';
import {usePermission} from '../../../hooks/usePermission';
import {selectActiveBoms, selectBom, selectBomSearch} from '../../../redux/selectors/boms';
import {selectItem} from '../../../redux/selectors/items';
import {joinDetails} from '../../../utils/text';
import BomRow from './BomRow';

/** Chooses or creates a BOM. The value is its id, or null. */
const BomField = ({name, onChange}) => {
  const field = useField({name, isRequired: true, requiredMessage: 'Choose what to make.'});
  const boms = useSelector(selectActiveBoms);
  const searchBoms = useSelector(selectBomSearch);
  const bom = useSelector(state => selectBom(state, field.value));
  const item = useSelector(state => selectItem(state, bom?.item_id));
  const canCreateBom = usePermission('bom.create');
  const [isOpen, setIsOpen] = useState(false);

  const handleSelect = selectedBom => {
    setIsOpen(false);
    field.onChange(selectedBom.id);
    onChange(selectedBom);
  };
  const openBomForm = useCreateInPlace('BomForm', selectBom, handleSelect);

  const handleCreate = () => {
    setIsOpen(false);
    openBomForm();
  };

  const renderFooter = () =>
    canCreateBom && (
      <Button variant="secondary" icon="plus" label="New BOM" onPress={handleCreate} />
    );

  return (
    <>
      <ChosenValueFrame
        label="BOM"
        placeholder="Choose what to make"
        error={field.error}
        text={joinDetails(item?.name, bom?.name)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title="Choose a BOM"
          records={boms}
          search={searchBoms}
          searchPlaceholder="Item name or SKU"
          renderRow={record => <BomRow bom={record} onPress={() => handleSelect(record)} />}
          renderFooter={renderFooter}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default BomField;
