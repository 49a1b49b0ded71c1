export const chatResources = [];
