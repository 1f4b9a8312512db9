import { File, HeartPulse, Pencil, Route } from '../../../components/ui/icons.js';

export const providerLook = (provider, colors) =>
  ({
    strava: { icon: Route, tint: colors.strava },
    health: { icon: HeartPulse, tint: colors.danger },
    file: { icon: File, tint: colors.accentText },
    manual: { icon: Pencil, tint: colors.secondText },
  })[provider];
