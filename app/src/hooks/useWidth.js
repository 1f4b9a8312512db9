import { useCallback, useState } from 'react';

/** `[width, onLayout]`, for drawings that fill their container. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  // A screen under another one measures 0; keeping the last width saves drawing it again.
  const onLayout = useCallback(
    ({ nativeEvent }) => setWidth(last => nativeEvent.layout.width || last),
    [],
  );
  return [width, onLayout];
}
