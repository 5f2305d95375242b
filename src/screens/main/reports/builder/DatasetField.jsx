import {useMemo, useState} from 'react';
import ListRow from '../../../../components/ListRow';
import ChosenValueFrame from '../../../../components/forms/ChosenValueFrame';
import {useField} from '../../../../components/forms/useField';
import PickerSheet from '../../../../components/pickers/PickerSheet';
import {createSearch} from '../../../../utils/search';

const LABEL = 'Report on';

const searchDatasets = createSearch(dataset => [dataset.label, dataset.section]);

const DatasetField = ({datasets, onChange}) => {
  const field = useField({name: 'entity', isRequired: true, requiredMessage: 'Choose one.'});
  const [isOpen, setIsOpen] = useState(false);
  const records = useMemo(
    () => datasets.map(dataset => ({...dataset, id: dataset.name})),
    [datasets],
  );

  const handleSelect = dataset => {
    setIsOpen(false);
    if (dataset.name !== field.value) {
      onChange(dataset);
    }
  };

  return (
    <>
      <ChosenValueFrame
        label={LABEL}
        error={field.error}
        text={datasets.find(dataset => dataset.name === field.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={LABEL}
          records={records}
          search={searchDatasets}
          renderRow={dataset => (
            <ListRow
              title={dataset.label}
              subtitle={dataset.section}
              isSelected={dataset.name === field.value}
              onPress={() => handleSelect(dataset)}
            />
          )}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DatasetField;
