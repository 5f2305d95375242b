import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {usePeriodPresets} from '../hooks/usePeriodPresets';
import {getBusinessDate} from '../utils/dates';
import Button from './Button';
import ChipGroup from './ChipGroup';
import Sheet from './Sheet';
import DateField from './forms/DateField';
import Form from './forms/Form';

const CUSTOM_CHIP_INDEX = 3;
const ALL_DATES_PRESET = {label: 'All dates', period: {}};

const validateEndDate = (to, {from}) =>
  from && to < from ? 'Choose a date on or after the first day.' : undefined;

const PeriodSheet = ({title, period, isAsOf, onSelect, onClose}) => {
  const form = useForm({defaultValues: {from: period.from, to: period.to ?? getBusinessDate()}});
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Apply" onPress={form.handleSubmit(onSelect)} />}>
      <Form form={form}>
        {!isAsOf && <DateField name="from" label="From" isRequired />}
        <DateField
          name="to"
          label={isAsOf ? 'As on' : 'To'}
          isRequired
          validate={validateEndDate}
        />
      </Form>
    </Sheet>
  );
};

/**
 * Chooses a period `{from, to}`, or only `to` with `isAsOf`. An absent `to` means today.
 * `isOptional` adds a chip that clears both dates.
 */
const PeriodChips = ({value, onChange, isAsOf, isOptional}) => {
  const datedPresets = usePeriodPresets({isAsOf});
  const presets = isOptional ? [ALL_DATES_PRESET, ...datedPresets] : datedPresets;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [pressedLabel, setPressedLabel] = useState(null);
  const customLabel = isAsOf ? 'Pick date' : 'Pick dates';
  const labels = presets.map(({label}) => label).toSpliced(CUSTOM_CHIP_INDEX, 0, customLabel);
  // In the first month of a quarter, several presets have the same period.
  const matchingPresets = presets.filter(
    ({period}) => period.from === value.from && period.to === value.to,
  );
  const selectedPreset =
    matchingPresets.find(({label}) => label === pressedLabel) ?? matchingPresets[0];

  const handleSelect = ({from, to}) => {
    setIsSheetOpen(false);
    onChange({from, to});
  };

  const handleChipChange = label => {
    if (label === customLabel) {
      setIsSheetOpen(true);
    } else {
      setPressedLabel(label);
      handleSelect(presets.find(preset => preset.label === label).period);
    }
  };

  return (
    <>
      <ChipGroup
        isScrollable
        label="Period"
        options={labels.map(label => ({value: label, label}))}
        value={selectedPreset?.label ?? customLabel}
        onChange={handleChipChange}
      />
      {isSheetOpen && (
        <PeriodSheet
          title={customLabel}
          period={value}
          isAsOf={isAsOf}
          onSelect={handleSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default PeriodChips;
