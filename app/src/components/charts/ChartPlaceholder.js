import { ActivityIndicator } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate.js';
import { RADIUS, useColors } from '../../theme/index.js';

/** Holds a chart's place while its figures are read, so that the page doesn't jump. */
export function ChartPlaceholder({ height }) {
  const t = useTranslate();
  const { inset, secondText } = useColors();
  const style = { height, borderRadius: RADIUS.row, backgroundColor: inset };
  return <ActivityIndicator aria-label={t('recording.loading')} color={secondText} style={style} />;
}
