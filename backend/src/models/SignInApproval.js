import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

/** A request for an address with no account has no `userId`, and waits and expires like any other. */
export default (sequelize) =>
  sequelize.define(
    'SignInApproval',
    {
      id: primaryId(),
      userId: DataTypes.UUID,
      addressKey: DataTypes.TEXT,
      secretHash: DataTypes.TEXT,
      newDeviceName: DataTypes.TEXT,
      platform: DataTypes.TEXT,
      networkAddress: DataTypes.TEXT,
      place: DataTypes.TEXT,
      choices: DataTypes.ARRAY(DataTypes.INTEGER),
      number: DataTypes.INTEGER,
      status: DataTypes.TEXT,
      isCollected: DataTypes.BOOLEAN,
      requestedAt: DataTypes.DATE,
      expiresAt: DataTypes.DATE,
    },
    { tableName: 'sign_in_approvals' }
  );
