export const reportResources = [];
