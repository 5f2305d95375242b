const {isApiUrl} = require('../config');

const NAME_LENGTH = 60;
const NAME_SUFFIX = ' Shree Siddhivinayak Agricultural Implements and Tractors Ltd';
const LARGEST_AMOUNT = '999999999.00';
const NAMED_ENTITIES = [
  'branches',
  'companies',
  'employees',
  'items',
  'leads',
  'leave_types',
  'locations',
  'machines',
  'parties',
  'price_lists',
  'report_defs',
  'roles',
  'shifts',
  'users',
];

// The API writes money with two decimals, and quantities, rates and percentages with more.
const NONZERO_AMOUNT_PATTERN = /^(-?)[1-9]\d*\.\d{2}$/;

/** Returns a JSON.parse reviver that gives 60 characters to each name, and ₹99,99,99,999 to each amount. */
const createExtremeValueReviver = records => {
  const names = new Set(NAMED_ENTITIES.flatMap(entity => records[entity].map(({name}) => name)));
  return (_, value) => {
    if (names.has(value)) {
      return (value + NAME_SUFFIX).slice(0, NAME_LENGTH);
    }
    return typeof value === 'string'
      ? value.replace(NONZERO_AMOUNT_PATTERN, (__, sign) => sign + LARGEST_AMOUNT)
      : value;
  };
};

/** Signs `app` in again as the user of `api`, with extreme values in every response. */
const signInWithExtremeValues = async (app, api) => {
  const reviver = createExtremeValueReviver((await api.pullRecords()).records);
  await app.page.route(isApiUrl, async request => {
    const response = await request.fetch();
    const isJson = response.headers()['content-type'] === 'application/json';
    const json = isJson ? JSON.parse(await response.text(), reviver) : undefined;
    await request.fulfill({response, json});
  });
  await app.clearAppData();
  await app.signIn(api.email);
};

module.exports = {signInWithExtremeValues};
