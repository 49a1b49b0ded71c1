// The native halves of expo-audio and expo-video, with the members that their type files declare.
const { SharedObject } = globalThis.expo;

/** Silent, and still until a test calls `report`. */
export class AudioPlayer extends SharedObject {
  playing = false;
  isLoaded = false;
  currentTime = 0;
  duration = 0;

  constructor(source) {
    super();
    this.source = source;
  }

  play = jest.fn(() => void (this.playing = true));
  pause = jest.fn(() => void (this.playing = false));
  seekTo = jest.fn(async (seconds) => void (this.currentTime = seconds));
  replace = jest.fn(
    (source) => void Object.assign(this, { source, isLoaded: false, currentTime: 0 })
  );
  setPlaybackRate = jest.fn();
  setActiveForLockScreen = jest.fn();
  clearLockScreenControls = jest.fn();
  remove = jest.fn();
  release = jest.fn();

  report({ didJustFinish = false, error = null, ...values }) {
    const { playing, isLoaded, currentTime, duration } = Object.assign(this, values);
    this.emit('playbackStatusUpdate', {
      playing,
      isLoaded,
      currentTime,
      duration,
      didJustFinish,
      error,
      isBuffering: false,
    });
  }
}

export class VideoPlayer extends SharedObject {
  pause = jest.fn();
  release = jest.fn();
  generateThumbnailsAsync = jest.fn(async (times) =>
    times.map((requestedTime) => ({ requestedTime }))
  );
}
