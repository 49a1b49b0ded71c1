import { bookResources } from './book/resources.js';
import { chatResources } from './chat/resources.js';
import { companyResources } from './company/resources.js';
import { fileResources } from './files/resources.js';
import { noteResources } from './notes/resources.js';
import { members, productions } from './productions/resources.js';
import { reportResources } from './reports/resources.js';
import { beats, cards, runsheets } from './runsheets/resources.js';
import { showResources } from './show/resources.js';
import { conflicts } from './sync/conflicts.js';

/** Every kind of row that syncs, by kind. */
export const RESOURCES = Object.fromEntries(
  [
    productions,
    members,
    conflicts,
    runsheets,
    beats,
    cards,
    ...showResources,
    ...bookResources,
    ...chatResources,
    ...companyResources,
    ...reportResources,
    ...noteResources,
    ...fileResources,
  ].map((resource) => [resource.kind, resource])
);

export const childResourcesOf = (kind) =>
  Object.values(RESOURCES).filter(({ parent }) => parent?.kind === kind);
