import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'ReportSection',
    { kind: 'report-sections', tableName: 'report_sections' },
    {
      reportId: DataTypes.UUID,
      readerIds: DataTypes.ARRAY(DataTypes.UUID),
      department: DataTypes.TEXT,
      text: DataTypes.TEXT,
      sentPoints: DataTypes.ARRAY(DataTypes.TEXT),
    }
  );
