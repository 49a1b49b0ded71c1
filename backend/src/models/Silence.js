import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'Silence',
    { kind: 'silences', tableName: 'silences' },
    { userId: DataTypes.UUID, until: DataTypes.DATE }
  );
