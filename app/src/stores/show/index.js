export const showStores = {};
