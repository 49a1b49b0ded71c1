import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'Runsheet',
    { kind: 'runsheets', tableName: 'runsheets' },
    {
      title: DataTypes.TEXT,
    }
  );
