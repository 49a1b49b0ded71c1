export const PRODUCTION_ROUTES = {
  list: 'Productions',
  create: 'CreateProduction',
  join: 'JoinProduction',
  invitation: 'Invitation',
  home: 'Production',
  settings: 'ProductionSettings',
};
