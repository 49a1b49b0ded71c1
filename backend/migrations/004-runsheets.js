import { syncedTable } from './syncedTable.js';

const runsheets = syncedTable('runsheets', 'title text NOT NULL');

const beats = syncedTable(
  'beats',
  `"runsheetId" uuid NOT NULL REFERENCES runsheets DEFERRABLE INITIALLY DEFERRED,
   "order" integer NOT NULL,
   title text NOT NULL,
   "durationSec" integer,
   act text NOT NULL,
   scene text NOT NULL,
   trigger text NOT NULL,
   "isInterval" boolean NOT NULL,
   "bookAnchorId" uuid,
   UNIQUE ("runsheetId", "order") DEFERRABLE INITIALLY DEFERRED`
);

const cards = syncedTable(
  'cards',
  `"beatId" uuid NOT NULL REFERENCES beats DEFERRABLE INITIALLY DEFERRED,
   "order" integer NOT NULL,
   type text NOT NULL,
   "cueNumber" text NOT NULL,
   text text NOT NULL,
   department text NOT NULL,
   "isFollowOn" boolean NOT NULL,
   "isCut" boolean NOT NULL,
   UNIQUE ("beatId", "order") DEFERRABLE INITIALLY DEFERRED`
);

export const sql = runsheets + beats + cards;
