import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

/** Apart from the member row, since an admin who saw a refusal would know of the account. */
export default (sequelize) =>
  sequelize.define(
    'DeclinedInvitation',
    { id: primaryId(), productionId: DataTypes.UUID },
    { tableName: 'declined_invitations' }
  );
