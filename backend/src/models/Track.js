import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'Track',
    { kind: 'tracks', tableName: 'tracks' },
    {
      numberId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      label: DataTypes.TEXT,
      fileId: DataTypes.UUID,
      durationSec: DataTypes.INTEGER,
      allowedRoles: DataTypes.ARRAY(DataTypes.TEXT),
      uploadedBy: DataTypes.UUID,
    }
  );
