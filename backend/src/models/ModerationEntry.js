import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'ModerationEntry',
    { kind: 'moderation-log', tableName: 'moderation_entries' },
    {
      action: DataTypes.TEXT,
      adminId: DataTypes.UUID,
      subjectId: DataTypes.UUID,
      messageId: DataTypes.UUID,
      until: DataTypes.DATE,
    }
  );
