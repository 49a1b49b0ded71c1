import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'FileItem',
    { kind: 'files', tableName: 'files' },
    {
      folder: DataTypes.TEXT,
      name: DataTypes.TEXT,
      mime: DataTypes.TEXT,
      sizeBytes: DataTypes.INTEGER,
      storageKey: DataTypes.TEXT,
      allowedRoles: DataTypes.ARRAY(DataTypes.TEXT),
      uploadedBy: DataTypes.UUID,
      purpose: DataTypes.TEXT,
      durationSec: DataTypes.INTEGER,
      width: DataTypes.INTEGER,
      height: DataTypes.INTEGER,
      hasThumbnail: DataTypes.BOOLEAN,
    }
  );
