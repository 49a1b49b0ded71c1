import { PRODUCTION_ID, settle } from './renderApp.js';

/** Tells a freshly rendered app that another device has deleted this row. */
export const deleteElsewhere = ({ socket }, kind, { id }) =>
  settle(() =>
    socket.emit('changes', {
      productionId: PRODUCTION_ID,
      from: 'epoch.1',
      cursor: 'epoch.2',
      rows: {},
      gone: { [kind]: [id] },
    })
  );
