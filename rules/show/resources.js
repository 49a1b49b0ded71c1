export const showResources = [];
