import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

/** Proof that an idempotency key was applied. It holds no content. */
export default (sequelize) =>
  sequelize.define(
    'Receipt',
    {
      userId: primaryId(),
      key: { type: DataTypes.TEXT, primaryKey: true },
      rowId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    },
    { tableName: 'receipts' }
  );
