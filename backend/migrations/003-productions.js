import { syncedTable } from './syncedTable.js';

const productions = syncedTable(
  'productions',
  `name text NOT NULL,
   genre text NOT NULL,
   "startDate" date NOT NULL,
   "endDate" date NOT NULL,
   "timeZone" text NOT NULL,
   departments jsonb NOT NULL,
   "inviteCode" text NOT NULL UNIQUE,
   "ownerId" uuid NOT NULL REFERENCES users,
   archived boolean NOT NULL`
);

const memberships = syncedTable(
  'memberships',
  `"userId" uuid NOT NULL CHECK ("userId" = id),
   "displayName" text NOT NULL,
   email text NOT NULL,
   role text NOT NULL,
   departments text[] NOT NULL,
   title text NOT NULL,
   status text NOT NULL,
   "accessSeq" integer NOT NULL`,
  { primaryKey: 'id, "productionId"' }
);

export const sql = productions + memberships;
