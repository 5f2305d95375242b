import {toContactsBody, toContactsFormValues} from '../../../../utils/contacts';
import {toFieldText, toRequestDecimal} from '../../../../utils/decimal';
import {buildFollowUpValues, toFollowUpBody} from '../followUps/followUpFormValues';

const BLANK_LEAD = {
  name: '',
  party_id: null,
  source: 'phone_enquiry',
  requirement: '',
  contact_name: '',
  city: '',
  contacts: [],
};

export const toLeadFormValues = fields => {
  const lead = {...BLANK_LEAD, ...fields};
  return {
    name: lead.name,
    party_id: lead.party_id,
    branch_id: lead.branch_id,
    owner_user_id: lead.owner_user_id,
    source: lead.source,
    value: toFieldText(lead.value),
    expected_close: lead.expected_close ?? '',
    requirement: lead.requirement,
    contact_name: lead.contact_name,
    city: lead.city,
    ...toContactsFormValues(lead),
    // The form of a stored lead does not show these, so they are never among its changed fields.
    ...buildFollowUpValues(1),
  };
};

/** Returns the form values that a new lead takes from an existing party. */
export const toPartyLeadValues = party => ({
  name: party.name,
  party_id: party.id,
  source: 'existing_customer',
  city: party.city,
  ...toContactsFormValues(party),
});

export const toLeadBody = values => ({
  name: values.name.trim(),
  party_id: values.party_id,
  branch_id: values.branch_id,
  owner_user_id: values.owner_user_id,
  source: values.source,
  value: toRequestDecimal(values.value) ?? '0',
  expected_close: values.expected_close || null,
  requirement: values.requirement.trim(),
  contact_name: values.contact_name.trim(),
  city: values.city.trim(),
  ...toContactsBody(values),
  ...toFollowUpBody(values),
});
