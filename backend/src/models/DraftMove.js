import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

/** Where an anchor stood before and after the latest draft, so that an undo is exact. */
export default (sequelize) =>
  sequelize.define(
    'DraftMove',
    {
      anchorId: primaryId(),
      productionId: DataTypes.UUID,
      before: DataTypes.JSONB,
      after: DataTypes.JSONB,
    },
    { tableName: 'draft_moves' }
  );
