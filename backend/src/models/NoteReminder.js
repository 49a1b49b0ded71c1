import { DataTypes } from 'sequelize';
import { primaryId } from './columns.js';

/** A note that a person has not been mailed about yet. `seq` is the write that gave it to them. */
export default (sequelize) =>
  sequelize.define(
    'NoteReminder',
    {
      noteId: primaryId(),
      userId: primaryId(),
      productionId: DataTypes.UUID,
      seq: DataTypes.INTEGER,
    },
    { tableName: 'note_reminders' }
  );
