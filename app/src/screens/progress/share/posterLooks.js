import { PALETTES } from '../../../theme/index.js';

const { light, dark } = PALETTES;

export const POSTER_LOOKS = {
  cobalt: { ground: light.accent, ink: light.onAccent, strokes: light.onAccent },
  night: { ground: dark.page, ink: dark.text, strokes: dark.sport.swim },
  paper: { ground: light.card, ink: light.text, strokes: light.accent },
};
