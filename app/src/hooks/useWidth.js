import { useState } from 'react';
import { Dimensions } from 'react-native';
import { GUTTER } from '../theme/index.js';

const widthInsideCard = () => Dimensions.get('window').width - 2 * (2 * GUTTER + 1);

/**
 * `[width, onLayout]`, for drawings that fill their container. Most fill a card, and starting from
 * that width lets them show in the first frame.
 */
export function useWidth() {
  const [width, setWidth] = useState(widthInsideCard);
  // A screen under another one measures 0; keeping the last width saves drawing it again.
  const onLayout = ({ nativeEvent }) => setWidth(last => nativeEvent.layout.width || last);
  return [width, onLayout];
}
