export const bookResources = [];
