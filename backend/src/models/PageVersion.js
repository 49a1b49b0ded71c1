import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

/** A text that a page had, from one change until another. The current one has no `untilSeq`. */
export default (sequelize) =>
  sequelize.define(
    'PageVersion',
    {
      id: primaryId(),
      productionId: DataTypes.UUID,
      pageId: DataTypes.UUID,
      version: DataTypes.TEXT,
      scene: DataTypes.TEXT,
      order: DataTypes.INTEGER,
      text: DataTypes.TEXT,
      length: DataTypes.INTEGER,
      fromSeq: DataTypes.INTEGER,
      untilSeq: DataTypes.INTEGER,
      authorId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    },
    { tableName: 'page_versions' }
  );
