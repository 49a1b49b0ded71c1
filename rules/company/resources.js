export const companyResources = [];
