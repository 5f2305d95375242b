import '../../../dev/testing/mockNativeModules';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import Button from '../Button';
import CollapsibleSection from './CollapsibleSection';
import DecimalField from './DecimalField';
import Form from './Form';
import TextField from './TextField';

const NotesForm = ({notes, onSubmit = () => {}}) => {
  const form = useForm({defaultValues: {notes}});
  return (
    <Form form={form}>
      <CollapsibleSection summary="Optional">
        <TextField name="notes" label="Notes" isRequired />
      </CollapsibleSection>
      <Button label="Save" onPress={form.handleSubmit(values => onSubmit(values))} />
    </Form>
  );
};

const AmountForm = () => (
  <Form form={useForm({defaultValues: {amount: ''}})}>
    <CollapsibleSection summary="Optional">
      <DecimalField name="amount" label="Amount" format="money" />
    </CollapsibleSection>
  </Form>
);

const pressText = text => act(async () => fireEvent.press(screen.getByText(text)));

test('the value of a collapsed field is submitted', async () => {
  const handleSubmit = jest.fn();
  render(<NotesForm notes="Fragile" onSubmit={handleSubmit} />);

  await pressText('Save');

  expect(handleSubmit).toHaveBeenCalledWith({notes: 'Fragile'});
});

test('an error in a collapsed field opens its section', async () => {
  render(<NotesForm notes="" />);

  await pressText('Save');

  expect(screen.getByText('Fill this in.')).toBeVisible();
});

test('a section with an error can be collapsed again', async () => {
  render(<NotesForm notes="" />);
  await pressText('Save');

  await pressText('More details');

  expect(screen.queryByLabelText('Notes')).toBeNull();
});

test('collapsing a section ends the editing of its focused field', async () => {
  render(<AmountForm />);
  await pressText('More details');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Amount'), '900000'));

  await pressText('More details');
  await pressText('More details');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9,00,000');
});
