import { DataTypes } from 'sequelize';

/** A renumbering of ordered rows, which clients replay in place of receiving the rows again. */
export default (sequelize) =>
  sequelize.define(
    'Shift',
    {
      id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
      productionId: DataTypes.UUID,
      seq: DataTypes.INTEGER,
      kind: DataTypes.TEXT,
      parentId: DataTypes.UUID,
      ranges: DataTypes.JSONB,
    },
    { tableName: 'shifts' }
  );
