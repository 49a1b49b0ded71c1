export const fileResources = [];
