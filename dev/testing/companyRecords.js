import {generateId} from '../../src/utils/ids';
import {BRANCH, COMPANY, ITEM, STORE} from './offlineDevice';
import {COMPANY_ID} from './startStandInServer';

const TEMPLATES = {
  subject_template: 'Reminder',
  body_template: 'Please pay',
  sms_template: 'Please pay',
};

/** One record of each entity that a company always has, and one item. */
export const COMPANY_RECORDS = {
  companies: [{...COMPANY, id: COMPANY_ID, fy_start: '2026-04-01', valuation: 'FIFO'}],
  branches: [BRANCH],
  locations: [STORE],
  items: [{...ITEM, sku: 'BO-6204'}],
  roles: [{id: generateId(), key: 'owner', name: 'Owner', permissions: []}],
  users: [
    {
      id: generateId(),
      name: 'Test Owner',
      phone: '+919825000000',
      email: 'owner@dhuri.test',
      role_ids: [],
      branch_ids: null,
      active: true,
    },
  ],
  gst_settings: [
    {
      id: generateId(),
      effective_from: '2017-07-01',
      large_invoice_limit: '250000.00',
      eway_bill_limit: '50000.00',
      state_eway_bill_limits: {},
      hsn_digit_count: 4,
      is_e_invoice_required: false,
    },
  ],
  notification_rules: [
    {
      ...TEMPLATES,
      id: generateId(),
      kind: 'payment',
      name: 'Payment reminders',
      is_enabled: false,
      day_offsets: [0],
      repeat_days: 15,
      send_time: '09:00:00',
      role_ids: [],
      channels: ['email', 'sms'],
      placeholders: {},
      default_templates: TEMPLATES,
    },
  ],
};
