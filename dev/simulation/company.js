const axios = require('axios');
const {password} = require('../logins.json');

const CONTESTED_ITEM_COUNT = 6;
const OPENING_QTY = 30;

/** A user with no `branchIndex` works in every branch. */
const STAFF = [
  {name: 'keeper-1', role: 'store_keeper', branchIndex: 0},
  {name: 'keeper-2', role: 'store_keeper', branchIndex: 1},
  {name: 'sales-1', role: 'sales', branchIndex: 0},
  {name: 'sales-all', role: 'sales'},
  {name: 'supervisor-1', role: 'supervisor', branchIndex: 0},
  {name: 'accountant', role: 'accountant'},
];

const buildCredentials = name => ({identifier: `${name}@dhuri.test`, password});

const createOwnerClient = async serverUrl => {
  const client = axios.create({baseURL: serverUrl, proxy: false});
  client.interceptors.response.use(response => response.data);
  const credentials = buildCredentials('owner');
  await client.post('/dev/logins', {}, {params: {email: credentials.identifier}});
  const tokens = await client.post('/auth/login', credentials);
  client.defaults.headers.Authorization = `Bearer ${tokens.access_token}`;
  return client;
};

const createMasters = async (client, locations) => {
  for (const type of ['customer', 'supplier']) {
    await client.post('/parties', {type, name: `First ${type}`, state_code: '24'});
  }
  for (let index = 0; index < CONTESTED_ITEM_COUNT; index += 1) {
    const item = await client.post('/items', {
      sku: `CONTESTED-${index}`,
      name: `Contested item ${index}`,
      hsn: '8482',
      gst_rate: 18,
      purchase_rate: 40,
      sale_rate: 65,
    });
    for (const {id} of locations) {
      await client.post('/stock-moves', {item_id: item.id, location_id: id, qty: OPENING_QTY});
    }
  }
};

/** Creates a company with two branches, and returns its id and the user of each device. */
const createCompany = async serverUrl => {
  const client = await createOwnerClient(serverUrl);
  const {id: companyId} = await client.post('/companies', {
    name: 'Simulated Engineering',
    gstin: '24AAACT2727Q1Z2',
    state_code: '24',
    branch: {name: 'Rajkot plant'},
    location: {name: 'Main store'},
  });
  client.defaults.headers['X-Company-Id'] = companyId;

  const {items: branches} = await client.get('/branches');
  branches.push(await client.post('/branches', {name: 'Surat depot'}));
  for (const {id, name} of branches) {
    await client.post('/locations', {name: `${name} store`, branch_id: id});
  }
  await createMasters(client, (await client.get('/locations')).items);
  const ownerRole = (await client.get('/roles')).items.find(role => role.key === 'owner');
  await client.post('/workflows', {
    doc_kind: 'PO',
    approve_above: 800,
    approver_role_id: ownerRole.id,
  });

  for (const {name, role, branchIndex} of STAFF) {
    const params = {email: buildCredentials(name).identifier, company_id: companyId, role};
    const {user_id} = await client.post('/dev/logins', {}, {params});
    const branch_id = branches[branchIndex ?? 0].id;
    await client.post('/employees', {code: name, name, doj: '2020-01-01', branch_id, user_id});
    if (branchIndex !== undefined) {
      await client.patch(`/users/${user_id}`, {branch_ids: [branch_id]});
    }
  }
  const deviceUsers = [
    ...['owner-phone', 'owner-tablet'].map(name => ({
      name,
      credentials: buildCredentials('owner'),
    })),
    ...STAFF.map(({name}) => ({name, credentials: buildCredentials(name)})),
  ];
  return {companyId, deviceUsers};
};

module.exports = {createCompany};
