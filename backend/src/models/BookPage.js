import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'BookPage',
    { kind: 'pages', tableName: 'pages' },
    {
      order: DataTypes.INTEGER,
      scene: DataTypes.TEXT,
      text: DataTypes.TEXT,
      version: DataTypes.TEXT,
    }
  );
