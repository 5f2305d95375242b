import {act, render} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import Form from './Form';
import {useField} from './useField';

/** Returns the form, and the result of `useField` in each render of a required field. */
const renderField = name => {
  const view = {fields: []};
  const Field = () => {
    view.fields.push(useField({name: 'name', isRequired: true}));
    return null;
  };
  const TestForm = () => {
    view.form = useForm({defaultValues: {name}});
    return (
      <Form form={view.form}>
        <Field />
      </Form>
    );
  };
  render(<TestForm />);
  return view;
};

const submitForm = form => act(form.handleSubmit(() => {}));

test('a valid submit does not render the field again', async () => {
  const {form, fields} = renderField('Bearing');
  const renderCount = fields.length;

  await submitForm(form);

  expect(fields).toHaveLength(renderCount);
});

test('an invalid submit gives the field its error', async () => {
  const {form, fields} = renderField('');

  await submitForm(form);

  expect(fields.at(-1).error).toBe('Fill this in.');
});

test.each([
  ['a valid value', ({fields}) => fields.at(-1).onChange('Bearing')],
  ['a reset', ({form}) => form.reset()],
  ['clearErrors', ({form}) => form.clearErrors()],
])('%s removes the error', async (_, removeError) => {
  const view = renderField('');
  await submitForm(view.form);

  await act(async () => removeError(view));

  expect(view.fields.at(-1).error).toBeUndefined();
});
