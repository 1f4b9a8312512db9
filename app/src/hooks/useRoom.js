import { useWindowDimensions } from 'react-native';

/**
 * How much a screen can show and still have the session's main button in view: on a tall screen all,
 * on a short one the session with its profile, and on the shortest only its title and targets.
 */
export function useRoom() {
  const { height, fontScale } = useWindowDimensions();
  return { isTall: height / fontScale >= 800, fitsProfile: height / fontScale >= 640 };
}
