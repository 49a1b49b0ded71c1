import { findDepartment } from '../departments.js';

/** `labels` are what designers write before such a cue's number, in lower case. */
export const CARD_TYPES = {
  light: { name: 'Light', prefix: 'LX', department: 'lighting', labels: ['lx', 'lq', 'lfx'] },
  sound: { name: 'Sound', prefix: 'SQ', department: 'sound', labels: ['sq', 'sfx', 'sx', 'snd'] },
  video: { name: 'Video', prefix: 'VQ', department: 'video', labels: ['vq', 'vfx', 'av', 'vid'] },
  blocking: { name: 'Blocking', prefix: 'BLK', department: 'stage', labels: ['blk'] },
  preset: { name: 'Preset', prefix: 'PRE', department: 'stage', labels: ['pre'] },
};

/** The type that a department's cards have unless someone says otherwise. */
export const usualType = (department) =>
  Object.keys(CARD_TYPES).find((type) => CARD_TYPES[type].department === department) ?? 'blocking';

export const cuePrefix = (card, departments) =>
  findDepartment(departments, card.department)?.prefix || CARD_TYPES[card.type].prefix;

/** "LX 12" as `{ label: 'lx', rest: '12' }`. A number with no letters before it has no label. */
export function splitLabel(cueNumber) {
  const [lead = '', label = ''] = /^([a-z]+)[\s.-]*(?=\d)/i.exec(cueNumber) ?? [];
  return { label: label.toLowerCase(), rest: cueNumber.slice(lead.length) };
}

/** The number without its own label, which many sheets write into it: "LX 12" is lighting's 12. */
export function bareNumber(card, departments) {
  const { label, rest } = splitLabel(card.cueNumber ?? '');
  const isOwn =
    label &&
    (CARD_TYPES[card.type].labels.includes(label) ||
      label === cuePrefix(card, departments).toLowerCase());
  return isOwn ? rest : card.cueNumber;
}

/** A cue as it is called: "LX 47.5", or "FLY 3" where the department has its own prefix. */
export const cueLabel = (card, departments) =>
  bareNumber(card, departments) === card.cueNumber
    ? `${cuePrefix(card, departments)} ${card.cueNumber ?? ''}`.trim()
    : card.cueNumber;
