export const chatErrors = {};
