import {createDocument} from '../../src/redux/operations/documents';
import {selectDocument} from '../../src/redux/selectors/documents';
import {generateId} from '../../src/utils/ids';

export const COMPANY = {
  id: generateId(),
  name: 'Test Engineering',
  bank_name: 'Test Bank',
  bank_account_number: '001122334455',
  bank_ifsc: 'TEST0001234',
  upi_id: 'test@bank',
};
export const BRANCH = {
  id: generateId(),
  name: 'Rajkot plant',
  gstin: '24AAACT2727Q1Z2',
  state_code: '24',
  address: 'Plot 4, GIDC',
  city: 'Rajkot',
  pincode: '360003',
};
export const STORE = {
  id: generateId(),
  name: 'Main store',
  type: 'warehouse',
  branch_id: BRANCH.id,
};
export const PARTY = {
  id: generateId(),
  name: 'Sagar Tractors',
  gstin: '24AABCS1111A1Z5',
  gst_category: 'regular',
  state_code: '24',
  address: '12 Mill Road',
  city: 'Morbi',
  pincode: '363641',
  credit_days: 30,
};
export const ITEM = {
  id: generateId(),
  name: 'Bearing',
  hsn: '8482',
  uom: 'NOS',
  alternate_units: [{uom: 'BOX', ratio: '9'}],
  gst_rate: '18',
  gst_treatment: 'taxable',
  sale_rate: '100',
  purchase_rate: '60',
  is_service: false,
};

/** Returns a device that stays offline. `records` add to, or replace, its cached entities. */
export const createOfflineDevice = ({permissions = ['stock.view_cost'], ...records} = {}) => {
  const recordsByEntity = {
    companies: [COMPANY],
    branches: [BRANCH],
    locations: [STORE],
    parties: [PARTY],
    items: [ITEM],
    ...records,
  };
  const device = {
    state: {
      entities: Object.fromEntries(
        Object.entries(recordsByEntity).map(([entity, rows]) => [
          entity,
          new Map(rows.map(row => [row.id, row])),
        ]),
      ),
      pendingOps: [],
      session: {companyId: COMPANY.id},
      sync: {
        clockOffsetMs: 0,
        access: {user_id: null, role_ids: [], permissions, branch_ids: null},
      },
    },

    queueOperation(buildOperation, ...args) {
      const operation = {
        ...buildOperation(device.state, ...args),
        client_op_id: generateId(),
        state: 'queued',
        depends_on: [],
      };
      device.state = {...device.state, pendingOps: [...device.state.pendingOps, operation]};
      return operation;
    },

    getDocument: ({id}) => selectDocument(device.state, id),

    /** By default, submits 10 of ITEM for PARTY. */
    addDocument(kind, fields) {
      const body = {
        kind,
        party_id: PARTY.id,
        lines: [{item_id: ITEM.id, qty: '10'}],
        submit: true,
        ...fields,
      };
      return device.getDocument(device.queueOperation(createDocument, body).request.body);
    },
  };
  return device;
};
