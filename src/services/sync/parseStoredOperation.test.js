import {generateId} from '../../utils/ids';
import {parseStoredOperation} from './parseStoredOperation';

test('a custom field queued by release 0.1.0 reopens with its label, and keeps its body', () => {
  const stored = {
    client_op_id: 'operation',
    sequence: 1,
    state: 'queued',
    method: 'POST',
    path: '/custom-fields',
    body: {name: 'Drawing'},
    summary: {title: 'New custom field'},
    optimistic_changes: [],
    record_ids: [],
    depends_on: [],
    editor: {screen: 'CustomFieldForm', values: {name: 'Drawing'}},
  };

  const {body, editor} = parseStoredOperation('operation', JSON.stringify(stored));

  expect(editor.values.label).toBe('Drawing');
  expect(body).toEqual({name: 'Drawing'});
});

test('a corrupt entry is described by what remains of its summary', () => {
  const text = '{"summary":{"title":"New item","detail":"Bearing"},"created';

  expect(parseStoredOperation(generateId(), text).summary).toMatchObject({
    title: 'Damaged change',
    detail: 'New item · Bearing',
  });
});

test('an entry without a value is corrupt, and has empty text', () => {
  expect(parseStoredOperation(generateId(), null)).toMatchObject({
    state: 'failed',
    stored_text: '',
  });
});
