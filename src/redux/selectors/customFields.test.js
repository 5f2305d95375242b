import {createOfflineDevice} from '../../../dev/testing/offlineDevice';
import {listPrintedValues} from './customFields';

const FIELD = {id: 'field', entity: 'items', type: 'text', document_kinds: [], is_printed: true};

test.each([
  ['its key', {key: 'drawing', label: 'Drawing'}, 'drawing'],
  ['its id, if release 0.1.0 cached the field', {name: 'Drawing'}, 'field'],
])('the value of a field is read under %s', (_, names, key) => {
  const {state} = createOfflineDevice({custom_fields: [{...FIELD, ...names}]});

  expect(listPrintedValues(state, 'items', {custom: {[key]: 'D-1'}})).toEqual([
    {key, label: 'Drawing', value: 'D-1'},
  ]);
});
