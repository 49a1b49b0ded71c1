export const createAccountServices = () => ({});
