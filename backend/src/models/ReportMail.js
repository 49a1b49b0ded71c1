import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

/** One recipient's copy of a report. `state` is waiting, sent, declined or failed. */
export default (sequelize) =>
  sequelize.define(
    'ReportMail',
    {
      reportId: primaryId(),
      userId: primaryId(),
      productionId: DataTypes.UUID,
      state: DataTypes.TEXT,
    },
    { tableName: 'report_mails' }
  );
