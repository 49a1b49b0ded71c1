import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

export default (sequelize) =>
  sequelize.define(
    'Device',
    {
      id: primaryId(),
      userId: DataTypes.UUID,
      name: DataTypes.TEXT,
      platform: DataTypes.TEXT,
      tokenHash: DataTypes.TEXT,
      pushToken: DataTypes.TEXT,
      trusted: DataTypes.BOOLEAN,
      createdAt: DataTypes.DATE,
      lastSeenAt: DataTypes.DATE,
    },
    { tableName: 'devices' }
  );
