import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

/** `previous` holds the last earlier value of each detail that has ever changed. */
export default (sequelize) =>
  defineSynced(
    sequelize,
    'CallTime',
    { kind: 'call-times', tableName: 'call_times' },
    {
      title: DataTypes.TEXT,
      at: DataTypes.DATE,
      endsAt: DataTypes.DATE,
      place: DataTypes.TEXT,
      note: DataTypes.TEXT,
      memberIds: DataTypes.JSONB,
      departments: DataTypes.JSONB,
      roles: DataTypes.JSONB,
      isCancelled: DataTypes.BOOLEAN,
      seriesId: DataTypes.UUID,
      version: DataTypes.INTEGER,
      previous: DataTypes.JSONB,
      confirmedIds: DataTypes.JSONB,
    }
  );
