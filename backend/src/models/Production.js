import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'Production',
    { kind: 'productions', tableName: 'productions' },
    {
      name: DataTypes.TEXT,
      genre: DataTypes.TEXT,
      startDate: DataTypes.DATEONLY,
      endDate: DataTypes.DATEONLY,
      timeZone: DataTypes.TEXT,
      departments: DataTypes.JSONB,
      inviteCode: DataTypes.TEXT,
      ownerId: DataTypes.UUID,
      archived: DataTypes.BOOLEAN,
    }
  );
