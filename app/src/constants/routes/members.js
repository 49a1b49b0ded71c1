export const MEMBER_ROUTES = { list: 'Members' };
