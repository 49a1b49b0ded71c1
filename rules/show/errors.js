export const showErrors = {
  not_joined: [409, 'Join a session first.'],
  not_caller: [403, 'Another device is calling this show.'],
  wrong_place: [409, 'The show has moved on since that call.'],
  out_of_step: [409, 'Earlier calls from this device have not arrived.'],
  show_ended: [409, 'This show has ended.'],
  show_is_live: [409, 'A show is running from this runsheet. End it first.'],
};
