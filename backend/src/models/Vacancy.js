import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

/** The tombstone of a deleted beat: the live beat that it stood after. */
export default (sequelize) =>
  sequelize.define(
    'Vacancy',
    {
      id: primaryId(),
      productionId: DataTypes.UUID,
      seq: DataTypes.INTEGER,
      parentId: DataTypes.UUID,
      afterId: DataTypes.UUID,
    },
    { tableName: 'vacancies' }
  );
