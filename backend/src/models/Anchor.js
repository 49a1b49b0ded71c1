import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'Anchor',
    { kind: 'anchors', tableName: 'anchors' },
    {
      pageId: DataTypes.UUID,
      pageVersion: DataTypes.TEXT,
      startOffset: DataTypes.INTEGER,
      endOffset: DataTypes.INTEGER,
      quote: DataTypes.TEXT,
      detached: DataTypes.BOOLEAN,
      kind: DataTypes.TEXT,
      body: DataTypes.TEXT,
      visibility: DataTypes.TEXT,
      department: DataTypes.TEXT,
      authorId: DataTypes.UUID,
      beatId: DataTypes.UUID,
      cardId: DataTypes.UUID,
      runsheetId: DataTypes.UUID,
      cueName: DataTypes.TEXT,
    }
  );
