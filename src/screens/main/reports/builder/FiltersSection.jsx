import {useState} from 'react';
import ListRow from '../../../../components/ListRow';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import ChosenValueFrame from '../../../../components/forms/ChosenValueFrame';
import {useField} from '../../../../components/forms/useField';
import FilterSheet from './FilterSheet';
import {MAX_FILTER_COUNT, describeCondition, findField} from './definitions';

const FiltersSection = ({dataset}) => {
  const {value: filters, onChange} = useField({name: 'filters'});
  const [editedIndex, setEditedIndex] = useState(null);

  const handleSave = filter => {
    onChange(filters.toSpliced(editedIndex, 1, filter));
    setEditedIndex(null);
  };

  const renderFilter = (filter, index) => {
    const field = findField(dataset, filter.field);
    return (
      <ChosenValueFrame
        key={index}
        label={field?.label ?? 'Filter'}
        text={field ? describeCondition(field, filter) : 'Not available to you'}
        onPress={() => setEditedIndex(index)}
        onClear={() => onChange(filters.toSpliced(index, 1))}
      />
    );
  };

  return (
    <Section title="Filters">
      {filters.map(renderFilter)}
      {filters.length < MAX_FILTER_COUNT && (
        <RowGroup>
          <ListRow
            icon="filter-plus-outline"
            title="Add filter"
            onPress={() => setEditedIndex(filters.length)}
          />
        </RowGroup>
      )}
      {editedIndex !== null && (
        <FilterSheet
          dataset={dataset}
          filter={filters[editedIndex]}
          onSave={handleSave}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
};

export default FiltersSection;
