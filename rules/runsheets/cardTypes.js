import { findDepartment } from '../departments.js';

export const CARD_TYPES = {
  light: { name: 'Light', prefix: 'LX', department: 'lighting' },
  sound: { name: 'Sound', prefix: 'SQ', department: 'sound' },
  video: { name: 'Video', prefix: 'VQ', department: 'video' },
  blocking: { name: 'Blocking', prefix: 'BLK', department: 'stage' },
  preset: { name: 'Preset', prefix: 'PRE', department: 'stage' },
};

export const cuePrefix = (card, departments) =>
  findDepartment(departments, card.department)?.prefix || CARD_TYPES[card.type].prefix;

/** A cue as it is called: "LX 47.5", or "FLY 3" where the department has its own prefix. */
export const cueLabel = (card, departments) =>
  `${cuePrefix(card, departments)} ${card.cueNumber}`.trim();
