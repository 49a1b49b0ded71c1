import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

/** `text` and `fileId` are the message as it was reported. */
export default (sequelize) =>
  defineSynced(
    sequelize,
    'ContentReport',
    { kind: 'content-reports', tableName: 'content_reports' },
    {
      messageId: DataTypes.UUID,
      roomId: DataTypes.UUID,
      authorId: DataTypes.UUID,
      text: DataTypes.TEXT,
      fileId: DataTypes.UUID,
      sentAt: DataTypes.DATE,
      reporterId: DataTypes.UUID,
      reason: DataTypes.TEXT,
      comment: DataTypes.TEXT,
      status: DataTypes.TEXT,
      decidedBy: DataTypes.UUID,
      outcomeSeen: DataTypes.BOOLEAN,
    }
  );
