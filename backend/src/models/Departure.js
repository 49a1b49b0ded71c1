import { DataTypes } from 'sequelize';

/** A row was deleted or changed audience: those who could see it before may need to drop it. */
export default (sequelize) =>
  sequelize.define(
    'Departure',
    {
      id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
      productionId: DataTypes.UUID,
      seq: DataTypes.INTEGER,
      kind: DataTypes.TEXT,
      rowId: DataTypes.UUID,
      audience: DataTypes.JSONB,
    },
    { tableName: 'departures' }
  );
