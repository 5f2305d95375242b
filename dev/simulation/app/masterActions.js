import {recordPunch} from '../../../src/redux/operations/attendance';
import {createItem, updateItem} from '../../../src/redux/operations/items';
import {createLead, deleteLead, moveLead} from '../../../src/redux/operations/leads';
import {createParty, updateParty} from '../../../src/redux/operations/parties';
import {updateUser} from '../../../src/redux/operations/users';
import {selectDayLookup} from '../../../src/redux/selectors/attendance';
import {selectRoles, selectUserBranches, selectUsers} from '../../../src/redux/selectors/company';
import {selectOwnEmployee} from '../../../src/redux/selectors/employees';
import {selectLeads} from '../../../src/redux/selectors/leads';
import {selectAccess} from '../../../src/redux/selectors/session';
import {getCurrentTimestamp} from '../../../src/utils/clock';
import {getBusinessDate} from '../../../src/utils/dates';
import {generateId} from '../../../src/utils/ids';
import {OPEN_STAGES} from '../../../src/utils/leads';
import {createRecordBuilder, drawItem, drawName, drawParty, drawRate} from './draws';

// Small enough for two devices to choose the same SKU.
const SKU_COUNT = 2000;
const STAFF_ROLE_KEYS = ['store_keeper', 'sales', 'supervisor', 'accountant'];

const drawPartyType = random => random.drawElement(['customer', 'supplier']);

export const MASTER_ACTIONS = {
  createItem: {
    weight: 4,
    permissions: ['item.create'],
    build: (_, random) =>
      createItem({
        id: generateId(),
        sku: `SKU-${random.drawInteger(1, SKU_COUNT)}`,
        name: drawName('Item', random),
        uom: 'NOS',
        alternate_units: [],
        hsn: '8483',
        gst_rate: '18',
        is_service: false,
        purchase_rate: drawRate(random),
      }),
  },
  updateItem: {
    weight: 3,
    permissions: ['item.update'],
    build: (state, random) => updateItem(drawItem(state, random), {name: drawName('Item', random)}),
  },
  createParty: {
    weight: 3,
    permissions: ['party.create'],
    build: (_, random) =>
      createParty({
        id: generateId(),
        type: drawPartyType(random),
        name: drawName('Party', random),
        state_code: random.drawElement(['24', '27']),
      }),
  },
  updateParty: {
    weight: 2,
    permissions: ['party.update'],
    build: (state, random) =>
      updateParty(drawParty(state, drawPartyType(random), random), {
        city: drawName('City', random),
      }),
  },
  createLead: {
    weight: 3,
    permissions: ['lead.create'],
    build: (state, random) =>
      createLead(state, {
        id: generateId(),
        name: drawName('Lead', random),
        branch_id: random.drawElement(selectUserBranches(state)).id,
      }),
  },
  moveLead: {
    weight: 2,
    permissions: ['lead.update'],
    build: createRecordBuilder(selectLeads, (state, lead, random) =>
      moveLead(state, lead, random.drawElement(OPEN_STAGES)),
    ),
  },
  deleteLead: {
    weight: 2,
    permissions: ['lead.delete'],
    build: createRecordBuilder(selectLeads, (_, lead) => deleteLead(lead)),
  },
  recordPunch: {
    weight: 1,
    build(state) {
      const employee = selectOwnEmployee(state);
      const day = employee && selectDayLookup(state)(employee, getBusinessDate());
      return day && recordPunch(day, getCurrentTimestamp());
    },
  },
  // The user's device must then rebuild its cache, and may hold work that is no longer permitted.
  changeAccess: {
    weight: 1,
    permissions: ['user.manage'],
    build(state, random) {
      const users = selectUsers(state).filter(user => user.id !== selectAccess(state).user_id);
      const roles = selectRoles(state).filter(role => STAFF_ROLE_KEYS.includes(role.key));
      const changes = [
        {role_ids: [random.drawElement(roles).id]},
        {branch_ids: [random.drawElement(selectUserBranches(state)).id]},
        {branch_ids: null},
      ];
      return updateUser(random.drawElement(users), random.drawElement(changes));
    },
  },
};
