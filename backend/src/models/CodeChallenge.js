import { DataTypes } from 'sequelize';

/** The emailed code and wrong attempts for one address and purpose, keyed by their hash. */
export default (sequelize) =>
  sequelize.define(
    'CodeChallenge',
    {
      key: { type: DataTypes.TEXT, primaryKey: true },
      challenge: DataTypes.JSONB,
      updatedAt: DataTypes.DATE,
    },
    { tableName: 'code_challenges' }
  );
