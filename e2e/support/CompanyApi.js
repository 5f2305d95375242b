const {randomUUID} = require('node:crypto');
const {expect} = require('@playwright/test');
const {password} = require('../../dev/logins.json');
const {API_URL} = require('./config');

const sendRequest = async (method, path, body, headers) => {
  const response = await fetch(API_URL + path, {
    method,
    headers: {'Content-Type': 'application/json', ...headers},
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
};

const generateEmail = () => `${randomUUID()}@dhuri.test`;

const createLogin = async query => {
  const email = generateEmail();
  await sendRequest('POST', `/dev/logins?${new URLSearchParams({email, ...query})}`);
  return email;
};

const fetchAuthorization = async email => {
  const tokens = await sendRequest('POST', '/auth/login', {identifier: email, password});
  return {Authorization: `Bearer ${tokens.access_token}`};
};

/** One user's view of the real API, for arranging data and checking what reached the server. */
class CompanyApi {
  /** Creates a Gujarat company with one branch and one store, and returns its owner. */
  static async createCompany() {
    const email = await createLogin();
    const body = {
      name: 'Test Engineering',
      gstin: '24AAACT2727Q1Z2',
      state_code: '24',
      branch: {name: 'Rajkot plant'},
      location: {name: 'Main store'},
    };
    const authorization = await fetchAuthorization(email);
    await sendRequest('POST', '/companies', body, authorization);
    return CompanyApi.openFirstCompany(email, authorization);
  }

  static async signIn(email) {
    return CompanyApi.openFirstCompany(email, await fetchAuthorization(email));
  }

  static async openFirstCompany(email, authorization) {
    const {memberships} = await sendRequest('GET', '/auth/profile', undefined, authorization);
    const api = new CompanyApi();
    api.email = email;
    api.companyId = memberships[0].company_id;
    api.userId = memberships[0].user_id;
    api.headers = {...authorization, 'X-Company-Id': api.companyId};
    const [location] = await api.listRecords('/locations');
    api.branchId = location.branch_id;
    api.locationId = location.id;
    return api;
  }

  /** `role` is a default role's key, such as "store_keeper". */
  async addUser(role) {
    return CompanyApi.signIn(await createLogin({company_id: this.companyId, role}));
  }

  get(path) {
    return sendRequest('GET', path, undefined, this.headers);
  }

  post(path, body = {}) {
    return sendRequest('POST', path, body, this.headers);
  }

  patch(path, body) {
    return sendRequest('PATCH', path, body, this.headers);
  }

  async listRecords(path) {
    return (await this.get(path)).items;
  }

  /** Returns an assertion on the record at `path`, which is retried until the app has synced. */
  pollRecord(path) {
    return expect.poll(() => this.get(path), `GET ${path}`);
  }

  /** Like `pollRecord`, for the records of a list route. */
  pollRecords(path) {
    return expect.poll(() => this.listRecords(path), `GET ${path}`);
  }

  pollStockQty(item, locationId) {
    return expect.poll(() => this.getStockQty(item, locationId), `stock of ${item.name}`);
  }

  /** Resolves to what a first sync downloads: `{records, access}`, with the records by entity. */
  async pullRecords() {
    const pages = [await this.get('/sync')];
    while (pages.at(-1).has_more) {
      pages.push(await this.get(`/sync?since=${encodeURIComponent(pages.at(-1).cursor)}`));
    }
    const records = {};
    for (const [entity, rows] of pages.flatMap(page => Object.entries(page.changes))) {
      (records[entity] ??= []).push(...rows);
    }
    return {records, access: pages[0].access};
  }

  createItem(overrides) {
    const sku = randomUUID().slice(0, 8);
    return this.post('/items', {
      sku,
      name: 'Bearing 6204',
      hsn: '8482',
      gst_rate: 18,
      ...overrides,
    });
  }

  createParty(overrides) {
    return this.post('/parties', {
      type: 'customer',
      name: 'Sagar Tractors',
      state_code: '24',
      ...overrides,
    });
  }

  createMachine(overrides) {
    return this.post('/machines', {name: 'Lathe', location_id: this.locationId, ...overrides});
  }

  submitDocument(body) {
    return this.post('/documents', {...body, submit: true});
  }

  /** Converts `source` to a document of `kind`, and submits it. `lines` defaults to all. */
  convertDocument(source, kind, lines) {
    return this.post(`/documents/${source.id}/convert`, {kind, lines, submit: true});
  }

  moveStock(item, qty, unitCost, overrides) {
    return this.post('/stock-moves', {
      item_id: item.id,
      location_id: this.locationId,
      qty,
      unit_cost: unitCost,
      ...overrides,
    });
  }

  async getStockQty(item, locationId = this.locationId) {
    const balances = await this.listRecords(
      `/stock-balances?item_id=${item.id}&location_id=${locationId}`,
    );
    return Number(balances[0]?.qty ?? 0);
  }
}

module.exports = {CompanyApi, createLogin, generateEmail, sendRequest};
