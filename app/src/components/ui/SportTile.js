import Activity from 'lucide-react-native/icons/activity';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Layers2 from 'lucide-react-native/icons/layers-2';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useColors } from '../../theme/index.js';
import { IconTile } from './IconTile.js';

export const SPORT_ICONS = {
  swim: Waves,
  bike: Bike,
  run: Footprints,
  brick: Layers2,
  strength: Dumbbell,
  other: Activity,
};

export function SportTile({ sport, size }) {
  return <IconTile icon={SPORT_ICONS[sport]} tint={useColors().sport[sport]} size={size} />;
}
