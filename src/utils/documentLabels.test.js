import {createOfflineDevice} from '../../dev/testing/offlineDevice';
import {buildSourceLineInput} from '../redux/operations/documentLines';
import {getDocumentBadge} from './documentLabels';

test.each([
  ['DELIVERY_CHALLAN', false, 'Bill pending'],
  ['DELIVERY_CHALLAN', true, 'Billed'],
  ['SO', false, 'Delivery pending'],
])('a %s converted to an invoice with submit=%s has the badge "%s"', (kind, submit, expected) => {
  const device = createOfflineDevice();
  const source = device.addDocument(kind);

  device.addDocument('INVOICE', {lines: [buildSourceLineInput(source, source.lines[0])], submit});

  expect(getDocumentBadge(device.getDocument(source)).label).toBe(expected);
});
