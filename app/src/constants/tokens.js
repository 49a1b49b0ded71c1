import { Platform } from 'react-native';

const house = {
  ground: '#0a0e17',
  groundGlow: '#141d33',
  bar: '#0f172a',
  sheet: '#1e293b',
  scrim: '#000000b3',
  black: '#000000',
  card: '#ffffff0d',
  raised: '#ffffff1a',
  border: '#ffffff1a',
  outline: '#ffffff40',
  heroFrom: '#2a0a66',
  heroTo: '#0f2436',
  text: '#ffffff',
  soft: '#cbd5e1',
  muted: '#94a3b8',
  title: '#ffd700',
  action: '#6200ee',
  onAction: '#ffffff',
  accent: '#b388ff',
  go: '#00c853',
  goDeep: '#00a344',
  live: '#69f0ae',
  danger: '#ff8a80',
  warning: '#ffd600',
  onBright: '#0a0e17',
  light: '#ffd93d',
  sound: '#40c4ff',
  video: '#b388ff',
  blocking: '#ff80ab',
  preset: '#03dac6',
};

const RED = '#ff4d3d';
const redTones = ['text', 'soft', 'title', 'accent', 'go', 'live', 'danger', 'warning'];
const redCards = ['light', 'sound', 'video', 'blocking', 'preset'];

/** `house` is the everyday look, `stage` is performance mode, and `night` keeps eyes dark-adapted. */
export const PALETTES = {
  house,
  stage: { ...house, ground: '#05070d', groundGlow: '#05070d' },
  night: {
    ...house,
    ...Object.fromEntries([...redTones, ...redCards].map((tone) => [tone, RED])),
    ground: '#000000',
    groundGlow: '#000000',
    bar: '#0d0000',
    sheet: '#140202',
    card: '#ff4d3d0d',
    raised: '#ff4d3d1a',
    border: '#ff4d3d33',
    outline: '#ff4d3d66',
    heroFrom: '#1f0000',
    heroTo: '#0d0000',
    muted: '#f04a3c',
    action: '#330000',
    onAction: RED,
    goDeep: '#e63b2e',
    onBright: '#000000',
  },
};

/** A token colour at an opacity from 0 to 1. */
export const fade = (colour, opacity) =>
  colour.slice(0, 7) +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const SPACE = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32, xxl: 48 };
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 };
export const SIZE = { target: 44, column: 720, form: 440, sheet: 560, wide: 768, pane: 400 };
export const MOTION_MS = 220;

/** The most that text grows in a part that does not scroll, so that the content keeps its room. */
export const BAR_TEXT_SCALE = 1.3;

export const TYPE = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '900' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  script: {
    fontSize: 17,
    lineHeight: 26,
    fontFamily: Platform.select({
      ios: 'Georgia',
      android: 'serif',
      default: 'Georgia, "Noto Serif", serif',
    }),
  },
};
