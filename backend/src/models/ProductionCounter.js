import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

/** The lock and change number of a production. Deleting it deletes all that the production holds. */
export default (sequelize) =>
  sequelize.define(
    'ProductionCounter',
    {
      id: primaryId(),
      seq: DataTypes.INTEGER,
      epoch: DataTypes.TEXT,
    },
    { tableName: 'production_counters' }
  );
