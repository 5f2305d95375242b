// React Native's URL class accepts any text, so the address is matched explicitly.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?)(:\d{1,5})?((?:\/[\w.~-]+)*)\/?$/i;
const OCTET = '\\.(25[0-5]|2[0-4]\\d|1?\\d?\\d)';
const PRIVATE_IP_PATTERN = new RegExp(
  `^((10|127)${OCTET}|192\\.168|172\\.(1[6-9]|2\\d|3[01]))${OCTET}${OCTET}$`,
);

const isPrivateHost = host =>
  host === 'localhost' || host.endsWith('.local') || PRIVATE_IP_PATTERN.test(host);

/** Returns `{url, host, isEncrypted}`, or null. An address without a scheme uses HTTPS. */
export const parseServerAddress = text => {
  const match = text.trim().match(ADDRESS_PATTERN);
  if (!match) {
    return null;
  }
  const [, scheme = 'https', host, port = '', path] = match;
  const url = `${scheme}://${host}${port}`.toLowerCase() + path;
  return {url, host: host.toLowerCase(), isEncrypted: url.startsWith('https:')};
};

export const validateServerAddress = text => {
  const address = parseServerAddress(text);
  if (!address) {
    return 'Enter an address like erp.yourcompany.in.';
  }
  return address.isEncrypted || isPrivateHost(address.host)
    ? undefined
    : 'Use https:// for a server outside your own network.';
};

export const formatServerAddress = url => url.replace(/^https:\/\//, '');

export const encodeCompanyQr = ({api_base_url, deployment}) =>
  JSON.stringify({api_base_url, deployment});

/** Returns the address in a company QR code. A code may also hold only the address. */
export const decodeCompanyQr = text => {
  try {
    return String(JSON.parse(text).api_base_url ?? '');
  } catch {
    return text;
  }
};
