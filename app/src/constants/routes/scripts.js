export const SCRIPT_ROUTES = { import: 'ImportScript', scenes: 'EditScenes', scene: 'EditScene' };
