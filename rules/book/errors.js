export const bookErrors = {};
