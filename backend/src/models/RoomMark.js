import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

/** How far one person has read in a room, and whether they muted it. */
export default (sequelize) =>
  sequelize.define(
    'RoomMark',
    {
      roomId: primaryId(),
      userId: primaryId(),
      readPosition: DataTypes.INTEGER,
      isMuted: DataTypes.BOOLEAN,
    },
    { tableName: 'room_marks' }
  );
