import { useNavigation } from '@react-navigation/native';
import { Figure, SportTile, Stack, Text, Touchable } from '../../../components/ui/index.js';
import { recordFigure } from '../../../format/recordFigure.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { RADIUS, themedStyles, useIsTextLarge } from '../../../theme/index.js';
import { gainText } from './gainText.js';

export function RecordTile({ record }) {
  const t = useTranslate();
  const format = useFormat();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const navigation = useNavigation();
  const { metric, sport, value, localDate, history } = record;
  return (
    <Touchable
      style={[styles.tile, isTextLarge && styles.wide]}
      onPress={() => navigation.navigate('Record', { metric })}
    >
      <Stack row gap={4} justify="space-between">
        <SportTile sport={sport} size={28} />
        {history.length > 1 && (
          <Text variant="rowTitle" tone="success">
            {gainText(format, metric, value, history.at(-2).value)}
          </Text>
        )}
      </Stack>
      <Stack gap={2}>
        <Figure
          size="small"
          label={t(`records.${metric}`)}
          {...recordFigure({ metric, value }, format)}
        />
        <Text variant="caption" tone="second">
          {format.date(localDate, 'dated')}
        </Text>
      </Stack>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  wide: { flexBasis: '100%' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 10,
    padding: 12,
    borderRadius: RADIUS.field,
    backgroundColor: colors.inset,
  },
}));
