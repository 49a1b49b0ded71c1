export const ROLE_NAMES = {
  admin: 'Admin',
  stageManager: 'Stage manager',
  crew: 'Crew',
  cast: 'Cast',
  musician: 'Musician',
};

export const ROLES = Object.keys(ROLE_NAMES);

// Each takes a viewer: a member's `{ userId, role, departments }`.
export const isAdmin = (viewer) => viewer.role === 'admin';
export const isEditor = (viewer) => isAdmin(viewer) || viewer.role === 'stageManager';
export const everyone = () => true;
