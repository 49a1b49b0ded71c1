export const noteResources = [];
