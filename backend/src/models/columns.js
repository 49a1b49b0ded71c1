import { DataTypes } from 'sequelize';

export const primaryId = () => ({ type: DataTypes.UUID, primaryKey: true });

/** Defines the model of a synced kind: its own columns, and those that sync needs. */
export const defineSynced = (sequelize, name, { kind, tableName }, columns) =>
  sequelize.define(
    name,
    {
      id: primaryId(),
      productionId: DataTypes.UUID,
      seq: DataTypes.INTEGER,
      stamps: DataTypes.JSONB,
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
      ...columns,
    },
    { tableName, kind }
  );
