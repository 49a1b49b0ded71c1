import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'Incident',
    { kind: 'incidents', tableName: 'incidents' },
    {
      reportId: DataTypes.UUID,
      readerIds: DataTypes.ARRAY(DataTypes.UUID),
      type: DataTypes.TEXT,
      time: DataTypes.TEXT,
      text: DataTypes.TEXT,
      isConfidential: DataTypes.BOOLEAN,
    }
  );
