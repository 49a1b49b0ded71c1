export const cueErrors = {};
