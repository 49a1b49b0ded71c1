export const fileErrors = {
  upload_broken: [400, 'The upload stopped part way, and nothing was kept. Send it again.'],
  address_expired: [401, 'That address has expired. Open the file again.'],
  camera_refused: [
    403,
    'Wingcall is not allowed to use the camera. Allow it in Settings, or upload from files.',
  ],
  photos_refused: [
    403,
    'Wingcall is not allowed to see your photos. Allow it in Settings, or upload from files.',
  ],
  unplayable: [422, 'That is not mp3, m4a or wav audio. Convert it to one of those first.'],
  server_full: [
    507,
    'The server has run out of space, so the file was not kept. Tell whoever runs your server.',
  ],
};
