import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

/** Numbers a production's chat apart from its other rows, so that no import holds up a message. */
export default (sequelize) =>
  sequelize.define(
    'ChatCounter',
    { id: primaryId(), revision: DataTypes.INTEGER, erasures: DataTypes.INTEGER },
    { tableName: 'chat_counters' }
  );
