import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'CompanyCall',
    { kind: 'company-calls', tableName: 'company_calls' },
    { text: DataTypes.TEXT, authorId: DataTypes.UUID }
  );
