import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

export default (sequelize) =>
  sequelize.define(
    'User',
    {
      id: primaryId(),
      email: DataTypes.TEXT,
      displayName: DataTypes.TEXT,
      notificationSettings: DataTypes.JSONB,
      createdAt: DataTypes.DATE,
      deletionRequestedAt: DataTypes.DATE,
    },
    { tableName: 'users' }
  );
