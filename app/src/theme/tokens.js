export const COBALT = '#274dd3';

const shared = {
  accent: COBALT,
  onAccent: '#ffffff',
  danger: '#e5484d',
  success: '#1fb16b',
  warning: '#f5a11e',
  strava: '#fc5200',
  scrim: 'rgba(0, 0, 0, 0.55)',
  sport: {
    swim: '#2f6bff',
    bike: '#f5a11e',
    run: '#1fb16b',
    brick: '#8b5cf6',
    strength: '#db4f8c',
    other: '#6b7280',
  },
  zone: {
    Z1: '#8fa3bf',
    Z2: '#3b9eff',
    Z3: '#1fb16b',
    Z4: '#f5b81e',
    Z5: '#f07a3c',
    Z6: '#e5484d',
  },
  phase: { base: '#3b9eff', build: '#5b6cf0', peak: '#8b5cf6', taper: '#1fb16b' },
};

/** Fills are shared; the `…Text` colours keep 4.5:1 on their own theme's surfaces. */
export const PALETTES = {
  light: {
    ...shared,
    isDark: false,
    page: '#f8f8fa',
    card: '#ffffff',
    hairline: '#e9eaf0',
    inset: '#f0f0f2',
    veil: 'rgba(26, 26, 26, 0.06)',
    raised: '#ffffff',
    track: '#d9dae2',
    text: '#1a1a1a',
    secondText: '#666670',
    accentText: COBALT,
    dangerText: '#b92328',
    successText: '#0a7040',
    warningText: '#8a5300',
  },
  dark: {
    ...shared,
    isDark: true,
    sport: { ...shared.sport, other: '#9aa1ae' },
    page: '#0a0a0a',
    card: '#1a1a1d',
    hairline: 'rgba(255, 255, 255, 0.1)',
    inset: '#242428',
    veil: 'rgba(255, 255, 255, 0.1)',
    raised: '#55555d',
    track: '#3a3a40',
    text: '#ffffff',
    secondText: '#a0a0a8',
    accentText: '#7eaaff',
    dangerText: '#ff9598',
    successText: '#4fd895',
    warningText: '#ffc266',
  },
};

const figure = fontSize => ({
  fontSize,
  fontWeight: '800',
  letterSpacing: -0.5,
  fontVariant: ['tabular-nums'],
});

export const TYPE = {
  title: { fontSize: 32, lineHeight: 37, fontWeight: '800', letterSpacing: -0.8 },
  sheetTitle: { fontSize: 28, lineHeight: 33, fontWeight: '800', letterSpacing: -0.6 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  rowTitle: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 17 },
  label: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  figureSmall: figure(22),
  figure: figure(32),
  figureLarge: figure(48),
};

export const RADIUS = { row: 8, tile: 10, field: 12, card: 16, sheet: 28, round: 999 };
export const GUTTER = 16;
export const TOUCH_SIZE = 44;

/** A `#rrggbb` colour at an opacity from 0 to 1. */
export const faded = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
