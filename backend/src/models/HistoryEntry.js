import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

/** Values that lost a `conflict`, were `deleted`, or went in a `cascade` with their parent. */
export default (sequelize) =>
  sequelize.define(
    'HistoryEntry',
    {
      id: primaryId(),
      productionId: DataTypes.UUID,
      seq: DataTypes.INTEGER,
      kind: DataTypes.TEXT,
      rowId: DataTypes.UUID,
      parentId: DataTypes.UUID,
      reason: DataTypes.TEXT,
      values: DataTypes.JSONB,
      audience: DataTypes.JSONB,
      authorId: DataTypes.UUID,
      at: DataTypes.DATE,
    },
    { tableName: 'history_entries' }
  );
