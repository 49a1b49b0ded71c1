import { formatCount } from '@wingcall/rules/limits.js';

/** "212 kept, 6 moved, 2 need placing". */
export const revisionSummary = ({ kept, moved, detached }) =>
  `${formatCount(kept)} kept, ${formatCount(moved)} moved, ${formatCount(detached)} ${detached === 1 ? 'needs' : 'need'} placing`;

/** The first words of a scene, on one line. */
export const openingOf = (text) => text.slice(0, 400).trim().split(/\s+/, 24).join(' ');
