import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

export default (sequelize) =>
  sequelize.define(
    'CalendarFeed',
    { id: primaryId(), productionId: DataTypes.UUID, userId: DataTypes.UUID },
    { tableName: 'calendar_feeds' }
  );
