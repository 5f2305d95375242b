import {useFieldArray, useFormContext, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Columns from '../../../components/Columns';
import IconButton from '../../../components/IconButton';
import Section from '../../../components/Section';
import Stack from '../../../components/Stack';
import ChoiceField from '../../../components/forms/ChoiceField';
import DecimalField from '../../../components/forms/DecimalField';
import SelectField from '../../../components/forms/SelectField';
import TextField from '../../../components/forms/TextField';
import MachineField from '../../../components/pickers/MachineField';
import PartyField from '../../../components/pickers/PartyField';
import {usePermission} from '../../../hooks/usePermission';
import {selectMachinesById} from '../../../redux/selectors/machines';
import {spacing} from '../../../theme';
import {toOptions} from '../../../utils/collections';
import {toFieldText} from '../../../utils/decimal';
import {MAX_LINE_COUNT} from '../../../utils/validation';
import {toOperationValues} from './bomFormValues';

const WORKPLACE_OPTIONS = [
  {value: false, label: 'In-house'},
  {value: true, label: 'Subcontracted'},
];
const RATE_BASIS_OPTIONS = toOptions({hourly: 'The hour', piece: 'The piece'});

const InHouseFields = ({namePrefix}) => {
  const form = useFormContext();
  const machinesById = useSelector(selectMachinesById);
  const canViewCost = usePermission('stock.view_cost');
  const minutesProps = {format: 'quantity', suffix: 'min', placeholder: '0'};

  const handleMachineChange = machineId => {
    const hourlyRate = machinesById.get(machineId)?.hourly_rate;
    const [rate, basis] = form.getValues([`${namePrefix}rate`, `${namePrefix}rate_basis`]);
    if (!rate && basis === 'hourly' && Number(hourlyRate) > 0) {
      form.setValue(`${namePrefix}rate`, toFieldText(hourlyRate));
    }
  };

  return (
    <>
      <MachineField name={`${namePrefix}machine_id`} onChange={handleMachineChange} />
      <Columns>
        <DecimalField name={`${namePrefix}setup_minutes`} label="Set-up time" {...minutesProps} />
        <DecimalField
          name={`${namePrefix}run_minutes`}
          label="Run time per unit"
          {...minutesProps}
        />
      </Columns>
      {canViewCost && (
        <Columns>
          <SelectField
            name={`${namePrefix}rate_basis`}
            label="Costed by"
            options={RATE_BASIS_OPTIONS}
          />
          <DecimalField name={`${namePrefix}rate`} label="Rate" format="rate" placeholder="0" />
        </Columns>
      )}
    </>
  );
};

const SubcontractFields = ({namePrefix}) => (
  <>
    <PartyField name={`${namePrefix}subcontractor_id`} type="subcontractor" />
    <Columns>
      <DecimalField
        name={`${namePrefix}lead_time_days`}
        label="Takes"
        format="dayCount"
        placeholder="0"
      />
      {usePermission('stock.view_cost') && (
        <DecimalField
          name={`${namePrefix}rate`}
          label="Rate per unit"
          format="rate"
          placeholder="0"
        />
      )}
    </Columns>
  </>
);

const OperationCard = ({index, onMoveUp, onRemove}) => {
  const namePrefix = `operations.${index}.`;
  const isSubcontracted = useWatch({name: `${namePrefix}is_subcontracted`});
  const buttons = (
    <Stack isRow gap="none" style={styles.buttons}>
      {index > 0 && (
        <IconButton icon="arrow-up" label={`Move step ${index + 1} up`} onPress={onMoveUp} />
      )}
      <IconButton icon="trash-can-outline" label={`Remove step ${index + 1}`} onPress={onRemove} />
    </Stack>
  );

  return (
    <Card title={`Step ${index + 1}`} accessory={buttons}>
      <TextField
        name={`${namePrefix}process`}
        label="Process"
        placeholder="Turning, plating, assembly"
        isRequired
      />
      <ChoiceField
        name={`${namePrefix}is_subcontracted`}
        label="Done by"
        options={WORKPLACE_OPTIONS}
        isLabelHidden
      />
      {isSubcontracted ? (
        <SubcontractFields namePrefix={namePrefix} />
      ) : (
        <InHouseFields namePrefix={namePrefix} />
      )}
    </Card>
  );
};

const BomOperationFields = () => {
  const {fields, append, remove, swap} = useFieldArray({name: 'operations', keyName: 'fieldKey'});
  return (
    <Section title="Operations">
      {fields.map(({fieldKey}, index) => (
        <OperationCard
          key={fieldKey}
          index={index}
          onMoveUp={() => swap(index, index - 1)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_LINE_COUNT && (
        <Button
          variant="secondary"
          icon="plus"
          label="Add operation"
          onPress={() => append(toOperationValues())}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  buttons: {margin: -spacing.md},
});

export default BomOperationFields;
