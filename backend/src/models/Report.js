import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'Report',
    { kind: 'reports', tableName: 'reports' },
    {
      authorId: DataTypes.UUID,
      sessionId: DataTypes.UUID,
      template: DataTypes.TEXT,
      title: DataTypes.TEXT,
      date: DataTypes.DATEONLY,
      body: DataTypes.TEXT,
      timings: DataTypes.JSONB,
      recipientIds: DataTypes.ARRAY(DataTypes.UUID),
      toDepartments: DataTypes.ARRAY(DataTypes.TEXT),
      status: DataTypes.TEXT,
      publishedAt: DataTypes.DATE,
      correctedAt: DataTypes.DATE,
      readerIds: DataTypes.ARRAY(DataTypes.UUID),
      delivery: DataTypes.JSONB,
    }
  );
