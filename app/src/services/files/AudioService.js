import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createEmitter } from '../../utils/emitter.js';

// Android stops timers while the phone is locked, and then only these reports can turn A–B.
const REPORT_EVERY_MS = 40;

const LIKE_A_MUSIC_APP = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

/** One recording at a time. It emits `ready` with the duration, `playing`, `tick`, `ended` and `failed`. */
export function createAudioService() {
  const { on, emit } = createEmitter();
  let player = null;
  let subscription = null;
  let rate = 1;
  let wantsToPlay = false;
  // Set from `load` until the recording is in place, since a phone cannot seek before that.
  let opening = null;

  // Without tolerances of zero, an iPhone lands wherever is convenient.
  const seekExactly = (seconds) => player.seekTo(seconds, 0, 0);

  // On an iPhone a video leaves the session mixing with others, which has no lock-screen controls.
  const claimSession = () => setAudioModeAsync(LIKE_A_MUSIC_APP).catch(() => emit('failed'));

  async function begin(durationSec) {
    const own = Object.assign(opening, { isSeeking: true });
    const { startSec } = own;
    await seekExactly(startSec);
    if (opening !== own) return;
    if (own.startSec !== startSec) return begin(durationSec);
    opening = null;
    player.setPlaybackRate(rate, 'high');
    if (wantsToPlay) player.play();
    emit('ready', durationSec);
  }

  function handleStatus(status) {
    if (status.error) emit('failed');
    else if (opening) {
      if (status.isLoaded && player.isLoaded && !opening.isSeeking)
        begin(player.duration).catch(() => emit('failed'));
    } else if (status.didJustFinish) emit('ended');
    else if (!status.isBuffering) {
      emit('playing', status.playing);
      emit('tick');
    }
  }

  return {
    on,

    load(address, { startSec, title, artist, albumTitle }) {
      opening = { startSec };
      claimSession();
      if (player) {
        player.pause();
        player.replace({ uri: address });
      } else {
        const options = { updateInterval: REPORT_EVERY_MS, keepAudioSessionActive: true };
        player = createAudioPlayer({ uri: address }, options);
        subscription = player.addListener('playbackStatusUpdate', handleStatus);
      }
      const controls = { showSeekBackward: true, showSeekForward: true };
      player.setActiveForLockScreen(true, { title, artist, albumTitle }, controls);
    },

    play() {
      wantsToPlay = true;
      if (opening) return;
      claimSession();
      player.play();
    },

    pause() {
      wantsToPlay = false;
      player?.pause();
    },

    async seek(seconds) {
      if (opening) opening.startSec = seconds;
      else await seekExactly(seconds);
    },

    setRate(value) {
      rate = value;
      player?.setPlaybackRate(rate, 'high');
    },

    position: () => opening?.startSec ?? player.currentTime,

    unload() {
      if (!player) return;
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
      player = null;
      opening = null;
      wantsToPlay = false;
    },
  };
}
