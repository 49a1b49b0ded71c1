export const accountStores = {};
