import { syncedTable } from './syncedTable.js';

const files = syncedTable(
  'files',
  `folder text NOT NULL,
   name text NOT NULL,
   mime text NOT NULL,
   "sizeBytes" integer NOT NULL,
   "storageKey" text NOT NULL,
   "allowedRoles" text[] NOT NULL,
   "uploadedBy" uuid NOT NULL,
   purpose text NOT NULL,
   "durationSec" integer,
   width integer,
   height integer,
   "hasThumbnail" boolean NOT NULL`
);

const numbers = syncedTable(
  'musical_numbers',
  `title text NOT NULL,
   "order" integer NOT NULL,
   UNIQUE ("productionId", "order") DEFERRABLE INITIALLY DEFERRED`
);

const tracks = syncedTable(
  'tracks',
  `"numberId" uuid NOT NULL REFERENCES musical_numbers DEFERRABLE INITIALLY DEFERRED,
   kind text NOT NULL,
   label text NOT NULL,
   "fileId" uuid NOT NULL REFERENCES files DEFERRABLE INITIALLY DEFERRED,
   "durationSec" integer NOT NULL,
   "allowedRoles" text[] NOT NULL,
   "uploadedBy" uuid NOT NULL`
);

const downloadChoices = syncedTable(
  'download_choices',
  `"userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
   "numberId" uuid REFERENCES musical_numbers DEFERRABLE INITIALLY DEFERRED,
   "isWanted" boolean NOT NULL`
);

export const sql = `
  ${files}
  ${numbers}
  ${tracks}
  CREATE INDEX ON tracks ("numberId");
  CREATE INDEX ON tracks ("fileId");
  ${downloadChoices}
  CREATE INDEX ON download_choices ("userId");
  CREATE INDEX ON download_choices ("numberId");
`;
