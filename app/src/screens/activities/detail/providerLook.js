import File from 'lucide-react-native/icons/file';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';

export const providerLook = (provider, colors) =>
  ({
    strava: { icon: Route, tint: colors.strava },
    health: { icon: HeartPulse, tint: colors.danger },
    file: { icon: File, tint: colors.accentText },
    manual: { icon: Pencil, tint: colors.secondText },
  })[provider];
