import {
  decodeCompanyQr,
  encodeCompanyQr,
  parseServerAddress,
  validateServerAddress,
} from './serverAddress';

test.each([
  [' ERP.Example.in/ ', 'https://erp.example.in'],
  ['https://example.in:8443/Dhuri/', 'https://example.in:8443/Dhuri'],
  ['192.168.1.20:8000', 'https://192.168.1.20:8000'],
  ['HTTP://192.168.1.20:8000', 'http://192.168.1.20:8000'],
])('%j is the address %s', (text, expectedUrl) => {
  expect(parseServerAddress(text).url).toBe(expectedUrl);
});

test.each(['10.0.0.5', '172.31.0.1', '192.168.1.20', '127.0.0.1', 'localhost', 'office.local'])(
  'http is accepted for the private host %s',
  host => {
    expect(validateServerAddress(`http://${host}:8000`)).toBeUndefined();
  },
);

test.each(['example.in', '172.32.0.1', '10.0.0.5.example.in', '192.168.1.999'])(
  'http is refused for the host %s',
  host => {
    expect(validateServerAddress(`http://${host}`)).toBe(
      'Use https:// for a server outside your own network.',
    );
  },
);

test.each(['not a url', 'ftp://example.in', 'http://10.0.0.5@example.in', 'upi://pay?pa=a@b'])(
  '%j is not an address',
  text => {
    expect(validateServerAddress(text)).toBe('Enter an address like erp.yourcompany.in.');
  },
);

test('the company QR code carries the address', () => {
  const text = encodeCompanyQr({api_base_url: 'https://erp.example.in', deployment: 'cloud'});

  expect(decodeCompanyQr(text)).toBe('https://erp.example.in');
});

test('a QR code may hold only the address', () => {
  expect(decodeCompanyQr('https://erp.example.in')).toBe('https://erp.example.in');
});
