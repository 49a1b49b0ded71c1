export const cueErrors = {
  no_cues: [422, 'That file has no cues.'],
  runsheet_changed: [409, 'The runsheet has just changed. Check the comparison and apply again.'],
};
