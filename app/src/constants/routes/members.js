export const MEMBER_ROUTES = { list: 'Members', invite: 'Invite', departments: 'Departments' };
