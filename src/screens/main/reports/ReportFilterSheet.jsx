import {createSelector} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import ChosenValueFrame from '../../../components/forms/ChosenValueFrame';
import PickerSheet from '../../../components/pickers/PickerSheet';
import {selectUserBranches} from '../../../redux/selectors/company';
import {selectUnsortedItems} from '../../../redux/selectors/items';
import {selectAllParties} from '../../../redux/selectors/parties';
import {sortByName} from '../../../utils/collections';
import {searchItems, searchParties} from '../../../utils/search';

// Archived parties and items are offered too, because they have history.
const RECORD_SOURCES = {
  branch: {selectRecords: selectUserBranches},
  party: {selectRecords: selectAllParties, search: searchParties},
  item: {selectRecords: createSelector([selectUnsortedItems], sortByName), search: searchItems},
};

const FilterPicker = ({filter, selectedId, onSelect, onClose}) => {
  const source = RECORD_SOURCES[filter.type];
  const records = useSelector(state => source?.selectRecords(state));
  return (
    <PickerSheet
      title={filter.label}
      records={records ?? filter.options.map(({value, label}) => ({id: value, name: label}))}
      search={source?.search}
      renderRow={record => (
        <ListRow
          title={record.name}
          subtitle={record.sku ?? record.city}
          isSelected={record.id === selectedId}
          onPress={() => onSelect(record.id)}
        />
      )}
      onClose={onClose}
    />
  );
};

/** `filters` is the result of `useReportFilters`. A choice applies at once. */
const ReportFilterSheet = ({
  filters: {fieldFilters, values, valueLabels, changeValues},
  onClose,
}) => {
  const [openFilter, setOpenFilter] = useState(null);

  const handleSelect = value => {
    changeValues({[openFilter.key]: value});
    setOpenFilter(null);
  };

  return (
    <Sheet title="Filter" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      {fieldFilters.map((filter, index) => (
        <ChosenValueFrame
          key={filter.key}
          label={filter.label}
          placeholder={filter.is_required ? 'Choose' : 'All'}
          text={values[filter.key] && valueLabels[index]}
          onPress={() => setOpenFilter(filter)}
          onClear={filter.is_required ? undefined : () => changeValues({[filter.key]: null})}
        />
      ))}
      {openFilter && (
        <FilterPicker
          filter={openFilter}
          selectedId={values[openFilter.key]}
          onSelect={handleSelect}
          onClose={() => setOpenFilter(null)}
        />
      )}
    </Sheet>
  );
};

export default ReportFilterSheet;
