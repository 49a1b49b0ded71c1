import { erasePrivateAnchors, prepareAudience } from './anchorPrivacy.js';
import { createBeatLineHooks } from './beatLineHooks.js';
import { createComparisonService } from './ComparisonService.js';
import { createCueLinkService } from './CueLinkService.js';
import { createDraftService } from './DraftService.js';
import { createPageHooks } from './pageHooks.js';
import { createPlacementService } from './PlacementService.js';
import { scriptRoutes } from './routes.js';
import { createVersionService } from './VersionService.js';

/** The Book's text: importing it, its versions, and keeping anchors on their words and cues. */
export default function createScriptsFeature(context) {
  const { sync, database } = context;
  const parts = { versions: createVersionService(context), comparisons: createComparisonService() };
  const placements = createPlacementService(context, parts);
  const drafts = createDraftService(context, parts);
  const links = createCueLinkService();

  sync.hook('pages', createPageHooks(context, { ...parts, placements, drafts }));
  sync.hook('anchors', { prepare: prepareAudience });
  sync.hook('anchors', { prepare: placements.prepare, written: placements.catchUp });
  sync.hook('anchors', {
    prepare: links.prepare,
    written: links.onAnchorsWritten,
    removing: links.onAnchorsRemoving,
  });
  sync.hook('beats', createBeatLineHooks());
  sync.hook('beats', { written: links.onBeatsWritten, removing: links.onBeatsRemoving });
  sync.hook('cards', { written: links.onCardsWritten, removing: links.onCardsRemoving });
  sync.hook('runsheets', { duplicated: links.onRunsheetDuplicated });
  sync.hook('members', {
    erasing: (change, userId) => erasePrivateAnchors(database, change, userId),
  });
  return { routes: scriptRoutes(context, { ...parts, drafts }) };
}
