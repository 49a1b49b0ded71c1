import { DAY_MS } from '../time.js';

export const GRACE_DAYS = 14;
export const GRACE_MS = GRACE_DAYS * DAY_MS;

/** The instant at which a person's data goes, or null if they have not asked. */
export const deletionDate = ({ deletionRequestedAt }) =>
  deletionRequestedAt
    ? new Date(new Date(deletionRequestedAt).getTime() + GRACE_MS).toISOString()
    : null;

// The app and the public pages make the same promise, in the same words.
export const WHAT_GOES = [
  'Your name, email address and settings',
  'Your devices, and your place in every production',
  'Your private marks in the Book, and notes that you wrote only to yourself',
  'Your chat messages, their photos and your reactions, also where they were quoted or reported',
];

export const WHAT_STAYS = [
  'Runsheets, cues and the marks in the Book that you shared',
  'Reports, notes and call times that you wrote',
  'Files and tracks that you added for the company',
  'What other people wrote, even where it names you',
];
