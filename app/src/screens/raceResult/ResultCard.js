import { raceLegsM, racePartsOf } from '@tercet/core';
import { StyleSheet } from 'react-native';
import {
  Figure,
  HeroCard,
  Logo,
  Meter,
  SportTile,
  Stack,
  Text,
} from '../../components/ui/index.js';
import { PairedLines } from '../../components/workout/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors, useIsTextLarge } from '../../theme/index.js';

function Part({ part, timeS, distanceM }) {
  const t = useTranslate();
  const format = useFormat();
  const isTextLarge = useIsTextLarge();
  const name = t(`result.parts.${part}`);
  if (distanceM) {
    const lines = [
      [name, format.clock(timeS)],
      [format.distance(distanceM, part).text, format.velocity(distanceM / timeS, part).text],
    ];
    return <PairedLines testID="result-part" leading={<SportTile sport={part} />} lines={lines} />;
  }
  return (
    <Stack row accessible testID="result-part" style={!isTextLarge && styles.transition}>
      <Text variant="caption" tone="second" grow>
        {name}
      </Text>
      <Text variant="caption" tone="second">
        {format.clock(timeS)}
      </Text>
    </Stack>
  );
}

/** Also the picture that is shared. */
export function ResultCard({ ref, race, result: { finishS, partsS } }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const legsM = raceLegsM(race);
  const parts = racePartsOf(race);
  const known = parts.filter(part => part in partsS);
  return (
    <HeroCard ref={ref} collapsable={false} testID="result" tint={colors.accent} glow={0.5}>
      <Stack row>
        <Stack gap={2} grow>
          <Text variant="label" tone="second">
            {format.date(race.date, 'full')}
          </Text>
          <Text variant="figureSmall">{format.raceName(race)}</Text>
        </Stack>
        <Logo size={36} />
      </Stack>
      <Figure size="large" label={t('result.parts.finish')} value={format.clock(finishS)} />
      {parts.length === 0 && (
        <Part part={race.type} timeS={finishS} distanceM={race.raceDistanceM} />
      )}
      {parts.length > 0 && known.length === parts.length && (
        <Stack row gap={3} aria-hidden>
          {Object.keys(legsM).map(sport => (
            <Meter
              key={sport}
              share={1}
              color={colors.sport[sport]}
              style={{ flex: partsS[sport] }}
            />
          ))}
        </Stack>
      )}
      {known.length > 0 && (
        <Stack gap={6}>
          {known.map(part => (
            <Part key={part} part={part} timeS={partsS[part]} distanceM={legsM[part]} />
          ))}
        </Stack>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  transition: { paddingLeft: 46 },
});
