export const FILE_ROUTES = { list: 'Files', preview: 'FilePreview' };
export const MUSIC_ROUTES = { tab: 'Music', number: 'MusicalNumber' };
