import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'Beat',
    { kind: 'beats', tableName: 'beats' },
    {
      runsheetId: DataTypes.UUID,
      order: DataTypes.INTEGER,
      title: DataTypes.TEXT,
      durationSec: DataTypes.INTEGER,
      act: DataTypes.TEXT,
      scene: DataTypes.TEXT,
      trigger: DataTypes.TEXT,
      isInterval: DataTypes.BOOLEAN,
      bookAnchorId: DataTypes.UUID,
    }
  );
