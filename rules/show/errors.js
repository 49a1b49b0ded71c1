export const showErrors = {};
