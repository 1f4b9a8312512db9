import { useColors } from '../../theme/index.js';
import { Activity, Bike, Dumbbell, Footprints, Layers2, WavesHorizontal } from './icons.js';
import { IconTile } from './IconTile.js';

export const SPORT_ICONS = {
  swim: WavesHorizontal,
  bike: Bike,
  run: Footprints,
  brick: Layers2,
  strength: Dumbbell,
  other: Activity,
};

export function SportTile({ sport, size }) {
  return <IconTile icon={SPORT_ICONS[sport]} tint={useColors().sport[sport]} size={size} />;
}
