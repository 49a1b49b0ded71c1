import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'DownloadChoice',
    { kind: 'download-choices', tableName: 'download_choices' },
    { userId: DataTypes.UUID, numberId: DataTypes.UUID, isWanted: DataTypes.BOOLEAN }
  );
