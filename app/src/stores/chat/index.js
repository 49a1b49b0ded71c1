export const chatStores = {};
