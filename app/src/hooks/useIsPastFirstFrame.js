import { useDeferredValue } from 'react';

/** False while a new screen is first drawn, so that the tap doesn't wait for what isn't seen. */
export const useIsPastFirstFrame = () => useDeferredValue(true, false);
