import { Refusal } from '@wingcall/rules/errors.js';
import { fitStretch } from '@wingcall/rules/music/stretch.js';
import { createStore } from 'zustand/vanilla';
import { together } from '../../utils/emitter.js';
import { findNeighbour, findRecording, stretchKey } from '../../utils/recordings.js';

const SHOW_EVERY_SEC = 0.2;
const CLOSE_ENOUGH_MS = 8;

const SILENT = {
  productionId: null,
  id: null,
  recording: null,
  isPlaying: false,
  isLoading: false,
  positionSec: 0,
  durationSec: 0,
  stretch: null,
};

/** The one player. `mode` is what follows a track's end: `once`, `loop`, or `through` the show. */
export function createPlayerStore({ services: { audio }, stores }) {
  const tablesOf = (productionId) => stores.views.getState()[productionId]?.tables;
  let opening = 0;
  let isLoaded = false;
  let isStreaming = false;
  let seeksUnderWay = 0;
  let turnTimer;

  return createStore((set, get) => {
    const position = () => (isLoaded && !seeksUnderWay ? audio.position() : get().positionSec);

    const isHeld = () => stores.copies.getState().isWhole(get().recording.file);
    // A stream gives way to a download that has finished since, at the first break in the sound.
    const hasBetterSource = () => isStreaming && isHeld();

    function handleFailure() {
      if (!get().id) return;
      if (hasBetterSource()) return load();
      isLoaded = false;
      audio.unload();
      set({ isPlaying: false, isLoading: false });
      const message = stores.link.getState().isOffline
        ? 'This is not downloaded, so it needs a connection.'
        : 'This could not be played. Check your connection and try again.';
      stores.feedback.getState().fail(new Refusal('unreachable', { message }), get().play);
    }

    async function load() {
      const attempt = ++opening;
      const { productionId, recording } = get();
      isLoaded = false;
      isStreaming = !isHeld();
      audio.pause();
      set({ isLoading: true });
      const address = await stores.addresses
        .getState()
        .addressOf(recording.file.id)
        .catch(() => null);
      if (attempt !== opening) return;
      if (!address) return handleFailure();
      audio.load(address, {
        startSec: get().positionSec,
        title: recording.title,
        artist: recording.subtitle,
        albumTitle: tablesOf(productionId).productions.get(productionId).name,
      });
      isLoaded = true;
      if (get().isPlaying) audio.play();
    }

    /** Reports come too seldom to catch B, so the last of the wait is timed. */
    function handleTick() {
      clearTimeout(turnTimer);
      const { stretch, rate, isPlaying, isLoading, positionSec } = get();
      if (!isLoaded || isLoading || seeksUnderWay) return;
      const now = audio.position();
      if (isPlaying && stretch?.isOn) {
        const leftMs = ((stretch.endSec - now) / rate) * 1000;
        if (leftMs < CLOSE_ENOUGH_MS) return get().seek(stretch.startSec);
        turnTimer = setTimeout(handleTick, leftMs);
      }
      if (Math.abs(now - positionSec) >= SHOW_EVERY_SEC) set({ positionSec: now });
    }

    async function handleEnd() {
      const { id, mode, stretch, seek, skip } = get();
      const repeats = Boolean(stretch?.isOn) || mode === 'loop';
      if (!repeats && mode === 'through' && skip(1, { isPlaying: true })) return;
      if (!repeats) get().pause();
      await seek(stretch?.isOn ? stretch.startSec : 0);
      if (repeats && get().id === id) get().play();
    }

    /** What is deleted or hidden stops. A track whose audio was replaced waits at its start. */
    function followRows() {
      const { productionId, id, isPlaying, recording: was } = get();
      if (!id) return;
      const recording = tablesOf(productionId) && findRecording(tablesOf(productionId), id);
      const explain = (why) =>
        isPlaying &&
        stores.feedback.getState().say(`“${was.title}” stopped. ${why}`, { tone: 'warning' });
      if (!recording) {
        get().stop();
        explain('Its audio was deleted, or is no longer shared with you.');
      } else if (recording.file.id !== was.file.id) {
        get().open(productionId, id, { isPlaying: false });
        explain('Its audio was replaced by a new version.');
      } else if (Object.keys(was).some((key) => was[key] !== recording[key])) set({ recording });
    }

    /** A browser stalls, with no error, on a copy that is removed while it is open. */
    function followCopies() {
      if (!isLoaded || isStreaming || isHeld()) return;
      set({ positionSec: position() });
      load();
    }

    return {
      ...SILENT,
      rate: 1,
      mode: 'once',
      position,

      start: () =>
        together(
          audio.on('ready', (seconds) =>
            set({
              isLoading: false,
              ...(seconds > 0 && seconds < Infinity && { durationSec: seconds }),
            })
          ),
          audio.on(
            'playing',
            (isPlaying) => isLoaded && isPlaying !== get().isPlaying && set({ isPlaying })
          ),
          audio.on('tick', handleTick),
          audio.on('ended', handleEnd),
          audio.on('failed', handleFailure),
          stores.views.subscribe(followRows),
          stores.copies.subscribe(followCopies),
          stores.feedback.subscribe(({ isPerforming }) => isPerforming && get().id && get().stop()),
          get().stop
        ),

      /** Opens a track or an audio file. Another track of the same number keeps the position. */
      open(productionId, id, { isPlaying = true, fromTop = false } = {}) {
        const recording = findRecording(tablesOf(productionId), id);
        if (!recording || stores.feedback.getState().isPerforming) return;
        const { durationSec } = recording.file;
        const isSwitch =
          !fromTop &&
          id !== get().id &&
          recording.track &&
          recording.track.numberId === get().recording?.track?.numberId;
        const kept = stores.drafts.getState().values[stretchKey(productionId, id)];
        let stretch = fitStretch(kept, durationSec);
        let positionSec = stretch?.isOn && !fromTop ? stretch.startSec : 0;
        if (isSwitch) {
          positionSec = position() < durationSec ? position() : 0;
          if (get().stretch?.endSec <= durationSec + 0.5) stretch ??= get().stretch;
        }
        if (stretch && (fromTop || positionSec > stretch.endSec))
          stretch = { ...stretch, isOn: false };
        set({ productionId, id, recording, isPlaying, positionSec, durationSec, stretch });
        load();
      },

      play() {
        if (!get().id) return;
        set({ isPlaying: true });
        if (hasBetterSource() || !(isLoaded || get().isLoading)) load();
        else if (isLoaded) audio.play();
      },

      pause() {
        set({ isPlaying: false, positionSec: position() });
        audio.pause();
      },

      async seek(seconds) {
        const positionSec = Math.max(0, Math.min(seconds, get().durationSec));
        seeksUnderWay += 1;
        const moved = isLoaded && audio.seek(positionSec).catch(() => {});
        set({ positionSec });
        await moved;
        seeksUnderWay -= 1;
      },

      /** Goes to the next number, or with -1 to the one before. Returns whether there was one. */
      skip(step, { isPlaying = get().isPlaying } = {}) {
        const { productionId, id, open } = get();
        const tables = tablesOf(productionId);
        const isAtHand = ({ fileId }) =>
          !stores.link.getState().isOffline ||
          stores.copies.getState().isWhole(tables.files.get(fileId));
        const track = findNeighbour(tables, id, step, isAtHand);
        if (track) open(productionId, track.id, { isPlaying, fromTop: true });
        return Boolean(track);
      },

      setRate(rate) {
        set({ rate });
        audio.setRate(rate);
      },

      setMode: (mode) => set({ mode }),

      /** Takes `{ startSec, endSec, isOn }`. */
      setStretch(stretch) {
        set({ stretch });
        stores.drafts.getState().keep(stretchKey(get().productionId, get().id), stretch);
        handleTick();
      },

      stop() {
        opening += 1;
        isLoaded = false;
        clearTimeout(turnTimer);
        audio.unload();
        set(SILENT);
      },
    };
  });
}
