import { createPlacer } from './carry/createPlacer.js';
import { holdsQuote, versionOf } from './places.js';

/**
 * Anchors as the server will place them once a device's unsent edits arrive. Both tables are Maps by
 * id, and `earlierTexts` has, for each page with unsent text, the texts that it had on the way.
 */
export function fitAnchors(anchors, pages, earlierTexts) {
  const placers = new Map();
  const withText = (page, text) => ({ ...page, text, version: versionOf(text) });

  function placerFor(page, version) {
    const key = page.id + version;
    if (!placers.has(key)) {
      const text = earlierTexts.get(page.id)?.find((earlier) => versionOf(earlier) === version);
      placers.set(key, text && createPlacer([withText(page, text)], [withText(page, page.text)]));
    }
    return placers.get(key);
  }

  function fit(anchor) {
    const page = pages.get(anchor.pageId);
    const isCurrent = page?.version === anchor.pageVersion && !earlierTexts.has(anchor.pageId);
    if (anchor.detached || isCurrent) return anchor;
    const placeOf = page && placerFor(page, anchor.pageVersion);
    if (page && !placeOf && holdsQuote(page.text, anchor)) return anchor;
    return { ...anchor, ...((placeOf && placeOf(anchor)) || { detached: true }) };
  }

  const changed = [...anchors.values()].map(fit).filter((one) => one !== anchors.get(one.id));
  return changed.length > 0
    ? new Map([...anchors, ...changed.map((one) => [one.id, one])])
    : anchors;
}
