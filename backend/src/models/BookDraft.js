import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

/** A production's latest draft, with the `{ id, scene, version }` of the pages that it replaced. */
export default (sequelize) =>
  sequelize.define(
    'BookDraft',
    {
      productionId: primaryId(),
      version: DataTypes.TEXT,
      pagesBefore: DataTypes.JSONB,
      authorId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    },
    { tableName: 'book_drafts' }
  );
