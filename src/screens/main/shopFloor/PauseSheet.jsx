import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Grid from '../../../components/Grid';
import Sheet from '../../../components/Sheet';
import Form from '../../../components/forms/Form';
import TextField from '../../../components/forms/TextField';
import {radii} from '../../../theme';
import {MAX_LENGTHS} from '../../../utils/validation';
import {BREAKDOWN_REASON} from '../../../utils/workOrders';

const COMMON_REASONS = [
  {label: 'Break', icon: 'coffee-outline'},
  {label: 'Shift over', icon: 'clock-outline'},
  {label: 'Tool change', icon: 'tools'},
  {label: 'No material', icon: 'package-variant-closed'},
  {label: BREAKDOWN_REASON, icon: 'alert-outline'},
  {label: 'Power cut', icon: 'flash-off'},
];

const PauseSheet = ({operation, onSave, onClose}) => {
  const form = useForm({defaultValues: {reason: ''}});

  const handleReason = async ({reason}) => {
    if (await onSave({reason: reason.trim()})) {
      onClose();
    }
  };

  return (
    <Sheet
      title={`Why pause ${operation.process}?`}
      footer={<Button label="Pause" onPress={form.handleSubmit(handleReason)} />}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}>
      <Grid>
        {COMMON_REASONS.map(({label, icon}) => (
          <Button
            key={label}
            variant="secondary"
            label={label}
            icon={icon}
            onPress={() => handleReason({reason: label})}
            style={styles.reason}
          />
        ))}
      </Grid>
      <Form form={form}>
        <TextField name="reason" label="Another reason" maxLength={MAX_LENGTHS.note} isRequired />
      </Form>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  reason: {borderRadius: radii.card, flexBasis: '40%', flexGrow: 1, minHeight: 64},
});

export default PauseSheet;
