import { PRODUCTION_ID, settle } from './renderApp.js';

/** Tells a freshly rendered app of another device's change. */
export const changeElsewhere = ({ socket }, changes) =>
  settle(() =>
    socket.emit('changes', {
      productionId: PRODUCTION_ID,
      from: 'epoch.1',
      cursor: 'epoch.2',
      rows: {},
      ...changes,
    })
  );

export const deleteElsewhere = (services, kind, { id }) =>
  changeElsewhere(services, { gone: { [kind]: [id] } });
