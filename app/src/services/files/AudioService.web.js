import { createEmitter } from '../../utils/emitter.js';

/**
 * One recording at a time, in one element. expo-audio makes a new element for each, which Safari
 * will not start without another tap, so playing through the show would stop after one number.
 */
export function createAudioService() {
  const { on, emit } = createEmitter();
  const element = Object.assign(new Audio(), {
    preload: 'auto',
    preservesPitch: true,
    onloadedmetadata: () => emit('ready', element.duration),
    onplay: () => emit('playing', true),
    onpause: () => element.ended || emit('playing', !element.paused),
    ontimeupdate: () => emit('tick'),
    onended: () => emit('ended'),
    onerror: () => emit('failed'),
  });

  function showOnLockScreen(details) {
    if (navigator.mediaSession)
      navigator.mediaSession.metadata = details && new MediaMetadata(details);
  }

  return {
    on,

    load(address, { startSec, title, artist, albumTitle }) {
      element.src = address;
      element.currentTime = startSec;
      showOnLockScreen({ title, artist, album: albumTitle });
    },

    play: () =>
      element.play().catch((error) => error.name === 'NotAllowedError' && emit('playing', false)),
    pause: () => element.pause(),
    seek: async (seconds) => void (element.currentTime = seconds),
    setRate: (rate) => Object.assign(element, { defaultPlaybackRate: rate, playbackRate: rate }),
    position: () => element.currentTime,

    unload() {
      element.removeAttribute('src');
      element.load();
      showOnLockScreen(null);
    },
  };
}
