export const ROLES = ['field', 'supervisor', 'office', 'admin'];
export const DESK_ROLES = ['supervisor', 'office', 'admin'];
export const OFFICE_ROLES = ['office', 'admin'];

export const isField = ({ role }) => role === 'field';
export const isAdmin = ({ role }) => role === 'admin';
export const isManager = ({ role }) => role === 'supervisor' || role === 'admin';
export const isOffice = ({ role }) => OFFICE_ROLES.includes(role);
export const isDeskStaff = ({ role }) => DESK_ROLES.includes(role);
