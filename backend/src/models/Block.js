import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

export default (sequelize) =>
  sequelize.define(
    'Block',
    { blockerId: primaryId(), blockedId: primaryId(), createdAt: DataTypes.DATE },
    { tableName: 'blocks' }
  );
