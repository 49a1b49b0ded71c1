export const fileStores = {};
