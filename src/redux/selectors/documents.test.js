import {createOfflineDevice} from '../../../dev/testing/offlineDevice';
import {buildSourceLineInput} from '../operations/documentLines';
import {selectUndeliveredOrders} from './documents';

const SALES_PERMISSIONS = ['sales_order.view', 'delivery_challan.view', 'invoice.view'];

const listOrderStatuses = device => selectUndeliveredOrders(device.state).map(({status}) => status);

const addInvoicedOrder = (device, {submit}) => {
  const order = device.addDocument('SO');
  const line = {...buildSourceLineInput(order, order.lines[0]), qty: '10'};
  device.addDocument('INVOICE', {lines: [line], submit});
};

test('an open order is undelivered', () => {
  const device = createOfflineDevice({permissions: SALES_PERMISSIONS});

  device.addDocument('SO');

  expect(listOrderStatuses(device)).toEqual(['approved']);
});

test('an order that an issued invoice took whole is left out', () => {
  const device = createOfflineDevice({permissions: SALES_PERMISSIONS});

  addInvoicedOrder(device, {submit: true});

  expect(listOrderStatuses(device)).toEqual([]);
});

test('an order that a draft took whole is undelivered', () => {
  const device = createOfflineDevice({permissions: SALES_PERMISSIONS});

  addInvoicedOrder(device, {submit: false});

  expect(listOrderStatuses(device)).toEqual(['done']);
});

test('a done order is kept for a user who cannot see every kind that may hold it', () => {
  const device = createOfflineDevice({permissions: ['sales_order.view', 'invoice.view']});

  addInvoicedOrder(device, {submit: true});

  expect(listOrderStatuses(device)).toEqual(['done']);
});
