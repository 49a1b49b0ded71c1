export const createShowServices = () => ({});
