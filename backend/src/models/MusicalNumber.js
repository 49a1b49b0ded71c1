import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'MusicalNumber',
    { kind: 'numbers', tableName: 'musical_numbers' },
    { title: DataTypes.TEXT, order: DataTypes.INTEGER }
  );
