import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

/** `position` is the chat's revision when the message was sent, and `revision` when it last changed. */
export default (sequelize) =>
  sequelize.define(
    'Message',
    {
      id: primaryId(),
      productionId: DataTypes.UUID,
      roomId: DataTypes.UUID,
      authorId: DataTypes.UUID,
      position: DataTypes.INTEGER,
      revision: DataTypes.INTEGER,
      state: DataTypes.TEXT,
      text: DataTypes.TEXT,
      searchText: DataTypes.TEXT,
      fileId: DataTypes.UUID,
      fileMime: DataTypes.TEXT,
      replyToId: DataTypes.UUID,
      mentionIds: DataTypes.ARRAY(DataTypes.UUID),
      reactions: DataTypes.JSONB,
      createdAt: DataTypes.DATE,
      editedAt: DataTypes.DATE,
    },
    { tableName: 'messages' }
  );
