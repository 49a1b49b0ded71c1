import { DataTypes } from 'sequelize';
import { defineSynced } from './columns.js';

/** The columns that clients get. The table's working state belongs to `show/sessionRecords.js`. */
export default (sequelize) =>
  defineSynced(
    sequelize,
    'PerformanceSession',
    { kind: 'sessions', tableName: 'sessions' },
    {
      runsheetId: DataTypes.UUID,
      title: DataTypes.TEXT,
      kind: DataTypes.TEXT,
      callerId: DataTypes.UUID,
      currentBeatId: DataTypes.UUID,
      state: DataTypes.TEXT,
      revision: DataTypes.INTEGER,
      startedAt: DataTypes.DATE,
      endedAt: DataTypes.DATE,
    }
  );
