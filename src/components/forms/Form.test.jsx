import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {useForm} from 'react-hook-form';
import Text from '../Text';
import Form from './Form';
import TextField from './TextField';

const PartyForm = ({children}) => {
  const form = useForm({defaultValues: {name: '', city: ''}});
  return (
    <Form form={form}>
      <TextField name="name" label="Name" />
      {children}
      {form.formState.isDirty && <Text>Unsaved</Text>}
    </Form>
  );
};

test("a change of the form's state does not render a field with unchanged props", async () => {
  const handleRender = jest.fn();
  render(
    <PartyForm>
      <Profiler id="city" onRender={handleRender}>
        <TextField name="city" label="City" />
      </Profiler>
    </PartyForm>,
  );
  handleRender.mockClear();

  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Om Steel'));

  expect(screen.getByText('Unsaved')).toBeOnTheScreen();
  expect(handleRender).not.toHaveBeenCalled();
});
