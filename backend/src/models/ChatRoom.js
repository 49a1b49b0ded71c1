import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

/** Only a direct room lists `memberIds`. A removed department's room is `closed`. */
export default (sequelize) =>
  defineSynced(
    sequelize,
    'ChatRoom',
    { kind: 'rooms', tableName: 'chat_rooms' },
    {
      name: DataTypes.TEXT,
      remoteSid: DataTypes.TEXT,
      kind: DataTypes.TEXT,
      department: DataTypes.TEXT,
      memberIds: DataTypes.ARRAY(DataTypes.UUID),
      closed: DataTypes.BOOLEAN,
    }
  );
