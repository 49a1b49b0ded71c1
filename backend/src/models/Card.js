import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

export default (sequelize) =>
  defineSynced(
    sequelize,
    'Card',
    { kind: 'cards', tableName: 'cards' },
    {
      beatId: DataTypes.UUID,
      order: DataTypes.INTEGER,
      type: DataTypes.TEXT,
      cueNumber: DataTypes.TEXT,
      text: DataTypes.TEXT,
      department: DataTypes.TEXT,
      isFollowOn: DataTypes.BOOLEAN,
      isCut: DataTypes.BOOLEAN,
    }
  );
