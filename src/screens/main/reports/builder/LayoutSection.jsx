import {useWatch} from 'react-hook-form';
import Section from '../../../../components/Section';
import ChoiceField from '../../../../components/forms/ChoiceField';
import SelectField from '../../../../components/forms/SelectField';
import {toOptions} from '../../../../utils/collections';
import {isNumericColumn} from '../../../../utils/reportValues';
import {findField} from './definitions';

const DATE_GROUPING_OPTIONS = toOptions({month: 'By month', day: 'By day'});

const toBooleanOptions = (falseLabel, trueLabel) => [
  {value: false, label: falseLabel},
  {value: true, label: trueLabel},
];

const listDirectionOptions = field => {
  if (field.type === 'date') {
    return toBooleanOptions('Oldest first', 'Newest first');
  }
  return isNumericColumn(field)
    ? toBooleanOptions('Smallest first', 'Largest first')
    : toBooleanOptions('A to Z', 'Z to A');
};

const listFieldOptions = (fields, blankLabel) => [
  {value: '', label: blankLabel},
  ...fields.map(({key, label}) => ({value: key, label})),
];

const LayoutSection = ({dataset}) => {
  const [groupField, sortField] = useWatch({name: ['group_by', 'sort_by']}).map(key =>
    findField(dataset, key),
  );
  const groupableFields = dataset.fields.filter(field => !field.is_summed);

  return (
    <Section title="Grouping and order">
      <SelectField
        name="group_by"
        label="Group by"
        options={listFieldOptions(groupableFields, 'No grouping')}
      />
      {groupField?.type === 'date' && (
        <ChoiceField
          name="date_grouping"
          label="Dates"
          options={DATE_GROUPING_OPTIONS}
          isLabelHidden
        />
      )}
      {groupField && (
        <ChoiceField
          name="is_summary"
          label="Show"
          options={toBooleanOptions('Rows and totals', 'Totals only')}
          isLabelHidden
        />
      )}
      <SelectField
        name="sort_by"
        label="Sort by"
        options={listFieldOptions(dataset.fields, 'No sorting')}
      />
      {sortField && (
        <ChoiceField
          name="is_descending"
          label="Order"
          options={listDirectionOptions(sortField)}
          isLabelHidden
        />
      )}
    </Section>
  );
};

export default LayoutSection;
