import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'Conflict',
    { kind: 'conflicts', tableName: 'conflicts' },
    {
      userId: DataTypes.UUID,
      rowKind: DataTypes.TEXT,
      rowId: DataTypes.UUID,
    }
  );
