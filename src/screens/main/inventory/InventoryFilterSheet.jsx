import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import Columns from '../../../components/Columns';
import Section from '../../../components/Section';
import Sheet from '../../../components/Sheet';
import {selectUserStores} from '../../../redux/selectors/company';
import {toOptions, toRecordOptions} from '../../../utils/collections';
import {isInBranch} from '../../../utils/stock';

export const ITEM_VIEW_LABELS = {active: 'All items', low: 'Low stock', archived: 'Archived'};

const InventoryFilterSheet = ({branchId, locationId, itemView, onChange, onClose}) => {
  const stores = useSelector(selectUserStores).filter(store => isInBranch(store, branchId));

  const handleClear = () => {
    onChange({locationId: null, itemView: 'active'});
    onClose();
  };

  const footer = (
    <Columns>
      <Button variant="secondary" label="Clear" onPress={handleClear} />
      <Button label="Done" onPress={onClose} />
    </Columns>
  );

  return (
    <Sheet title="Filter" footer={footer} onClose={onClose}>
      <Section title="Show">
        <ChipGroup
          label="Show"
          options={toOptions(ITEM_VIEW_LABELS)}
          value={itemView}
          onChange={value => onChange({itemView: value})}
        />
      </Section>
      <Section title="Location">
        <ChipGroup
          label="Location"
          options={[{value: null, label: 'All locations'}, ...toRecordOptions(stores)]}
          value={locationId}
          onChange={value => onChange({locationId: value})}
        />
      </Section>
    </Sheet>
  );
};

export default InventoryFilterSheet;
