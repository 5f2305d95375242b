import {formatPhone, normalizePhone} from './text';

/** Returns the phone or e-mail that a user or profile signs in with. */
export const formatIdentifier = ({phone, email}) => formatPhone(phone) || email || '';

/** Converts the text of a "Phone or e-mail" field into the fields of a user. */
export const parseIdentifier = text =>
  text.includes('@')
    ? {phone: null, email: text.trim().toLowerCase()}
    : {phone: normalizePhone(text), email: null};

export const getUserStatus = user => {
  if (!user.active) {
    return 'inactive';
  }
  return user.auth_subject ? 'active' : 'invited';
};

export const USER_STATUS_BADGES = {
  active: {label: 'Active', tone: 'success'},
  invited: {label: 'Invited', tone: 'warning'},
  inactive: {label: 'Turned off', tone: 'neutral'},
};

export const listRoleUsers = (users, role) => users.filter(user => user.role_ids.includes(role.id));

/** Joins the names of the `records` that `ids` lists. */
export const joinNames = (records, ids) =>
  records
    .filter(({id}) => ids.includes(id))
    .map(({name}) => name)
    .join(', ');
