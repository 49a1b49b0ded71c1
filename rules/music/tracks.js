export const TRACK_KINDS = {
  full: 'Full',
  vocal: 'Vocal only',
  backing: 'Backing',
  click: 'Click',
};

export const TRACKS_PER_NUMBER = 100;

export const trackName = ({ kind, label }) =>
  [TRACK_KINDS[kind], label].filter(Boolean).join(' · ');
