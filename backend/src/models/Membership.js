import { DataTypes } from 'sequelize';
import { defineSynced, primaryId } from './columns.js';

/** `accessSeq` is when what this person may see last changed. An older cursor gets a reset. */
export default (sequelize) =>
  defineSynced(
    sequelize,
    'Membership',
    { kind: 'members', tableName: 'memberships' },
    {
      productionId: primaryId(),
      userId: DataTypes.UUID,
      displayName: DataTypes.TEXT,
      email: DataTypes.TEXT,
      role: DataTypes.TEXT,
      departments: DataTypes.ARRAY(DataTypes.TEXT),
      title: DataTypes.TEXT,
      status: DataTypes.TEXT,
      accessSeq: DataTypes.INTEGER,
    }
  );
