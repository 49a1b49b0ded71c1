import { toWav } from './wav.js';

const SAMPLE_RATE = 11_025;
const BEATS_IN_BAR = 4;
const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
const CYCLE = 1024;

const waveOf = (...overtones) =>
  Float32Array.from({ length: CYCLE }, (_, step) =>
    overtones.reduce(
      (sum, level, index) => sum + level * Math.sin((2 * Math.PI * (index + 1) * step) / CYCLE),
      0
    )
  );

const VOICE = { wave: waveOf(0.24, 0.07, 0.04), fadesIn: 0.04, fadesOver: 3 };
const PIANO = { wave: waveOf(0.12, 0.05, 0.02, 0.01), fadesIn: 0.004, fadesOver: 0.5 };
const CLICK = { wave: waveOf(0.5), fadesIn: 0.001, fadesOver: 0.015 };

function hertz(tonic, degree) {
  const octave = Math.floor(degree / 7);
  return 440 * 2 ** ((tonic + 12 * octave + MAJOR_SCALE[degree - 7 * octave] - 69) / 12);
}

function perform({ tonic, bpm }, beatCount, notes) {
  const perBeat = (SAMPLE_RATE * 60) / bpm;
  const samples = new Float32Array(Math.ceil(beatCount * perBeat));
  for (const { sound, degree, beat, beats } of notes) {
    const [start, length] = [Math.floor(beat * perBeat), Math.floor(beats * perBeat)];
    const stride = (hertz(tonic, degree) * CYCLE) / SAMPLE_RATE;
    const edge = sound.fadesIn * SAMPLE_RATE;
    const decay = Math.exp(-1 / (sound.fadesOver * SAMPLE_RATE));
    for (let at = 0, level = 1; at < length; at += 1, level *= decay) {
      const shape = Math.min(1, at / edge, (length - at) / edge);
      samples[start + at] += sound.wave[Math.floor(at * stride) % CYCLE] * level * shape;
    }
  }
  return {
    bytes: toWav(samples, SAMPLE_RATE),
    durationSec: Math.round(samples.length / SAMPLE_RATE),
  };
}

/**
 * Plays a tune as one of its tracks. A `tune` has a degree of the scale for each beat, with "-" to
 * hold one, and `chords` has one for each bar. `shift` moves the voice by so many degrees.
 */
export function record(song, { kind, shift = 0 }) {
  const tune = song.tune.replaceAll(' ', '');
  const vocal = [...tune.matchAll(/(\d)-*/g)].map(({ 0: held, 1: degree, index }) => ({
    sound: VOICE,
    degree: degree - 1 + shift,
    beat: index,
    beats: held.length,
  }));
  const backing = [...song.chords].flatMap((root, bar) =>
    [-14, -3, -5, -3, -7, -3, -5, -3].map((interval, quaver) => ({
      sound: PIANO,
      degree: root - 1 + interval,
      beat: bar * BEATS_IN_BAR + quaver / 2,
      beats: quaver === 0 ? 2 : 0.5,
    }))
  );
  const click = [...tune].map((_, beat) => ({
    sound: CLICK,
    degree: beat % BEATS_IN_BAR === 0 ? 18 : 14,
    beat,
    beats: 0.2,
  }));
  return perform(song, tune.length, { full: [...vocal, ...backing], vocal, backing, click }[kind]);
}
