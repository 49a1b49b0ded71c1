export const RUNSHEET_ROUTES = {
  tab: 'Show',
  runsheet: 'Runsheet',
  beat: 'Beat',
  import: 'ImportCues',
};
