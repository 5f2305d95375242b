import {formatPhone, normalizePhone} from './text';

const toContactValues = ({phone, email}) => ({phone: formatPhone(phone), email: email ?? ''});

const toContactBody = ({phone, email}) => ({
  phone: normalizePhone(phone),
  email: email.trim().toLowerCase() || null,
});

/** Converts the `phone`, `email` and `contacts` of a party or a lead for a form. */
export const toContactsFormValues = record => ({
  ...toContactValues(record),
  contacts: record.contacts.map(contact => ({...contact, ...toContactValues(contact)})),
});

export const toContactsBody = values => ({
  ...toContactBody(values),
  contacts: values.contacts.map(contact => ({...contact, ...toContactBody(contact)})),
});
