import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

/** `askedSeq` is when its answers were last cleared. An answer to an older note does not count. */
export default (sequelize) =>
  defineSynced(
    sequelize,
    'Note',
    { kind: 'notes', tableName: 'notes' },
    {
      authorId: DataTypes.UUID,
      toUserIds: DataTypes.ARRAY(DataTypes.UUID),
      toDepartments: DataTypes.ARRAY(DataTypes.TEXT),
      text: DataTypes.TEXT,
      status: DataTypes.TEXT,
      responses: DataTypes.JSONB,
      askedSeq: DataTypes.INTEGER,
      beatId: DataTypes.UUID,
      cardId: DataTypes.UUID,
      pageId: DataTypes.UUID,
      quote: DataTypes.TEXT,
      reportId: DataTypes.UUID,
    }
  );
