/** What a column of an imported sheet can hold. */
export const COLUMN_ROLES = {
  ignore: 'Not imported',
  cueNumber: 'Cue number',
  text: 'What happens',
  detail: 'Extra detail',
  trigger: 'Trigger',
  page: 'Page',
  department: 'Department',
  type: 'Card type',
  beatTitle: 'Beat title',
  beatNumber: 'Beat number',
  act: 'Act',
  scene: 'Scene',
  duration: 'Duration',
  minutes: 'Duration in minutes',
  followOn: 'Follow-on',
  cut: 'Cut',
  interval: 'Interval',
};

const CUES_OF = 'cues:';

/** The role of a column that holds one department's cues. */
export const cuesOf = (department) => CUES_OF + department;

export const departmentOfRole = (role) =>
  role.startsWith(CUES_OF) ? role.slice(CUES_OF.length) : null;

/** 0 is "A" and 26 is "AA". */
export const columnLetter = (index) =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));
