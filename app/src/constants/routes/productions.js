export const PRODUCTION_ROUTES = {
  list: 'Productions',
  create: 'CreateProduction',
  join: 'JoinProduction',
  home: 'Production',
};
