import {toItemBody, toItemFormValues} from './itemFormValues';

test('a service leaves out the stock fields that were filled in for goods', () => {
  const values = {
    ...toItemFormValues(),
    is_service: true,
    is_batch_tracked: true,
    reorder_level: '10',
    alternate_units: [{uom: 'BOX', ratio: ''}],
  };

  expect(toItemBody(values)).toMatchObject({
    is_batch_tracked: false,
    reorder_level: '0',
    alternate_units: [],
  });
});
