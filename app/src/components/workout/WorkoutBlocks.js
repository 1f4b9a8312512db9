import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../theme/index.js';
import { Group, Stack, Text } from '../ui/index.js';
import { sectionsOf } from '../../format/workoutOutline.js';
import { useBlockTexts } from './useBlockTexts.js';
import { ZoneBadge } from './ZoneBadge.js';

function Lines({ lines: [first, ...rest], ...stack }) {
  return (
    <Stack gap={1} {...stack}>
      <Text variant="button">{first}</Text>
      {rest.filter(Boolean).map(line => (
        <Text key={line} variant="caption" tone="second">
          {line}
        </Text>
      ))}
    </Stack>
  );
}

function BlockRow({ zone, name, length, recovery, targets }) {
  return (
    <Stack row accessible align="flex-start" testID="block" style={styles.row}>
      <ZoneBadge zone={zone} />
      <Lines grow lines={[length, name, recovery]} />
      <Lines align="flex-end" style={styles.end} lines={targets.map(({ text }) => text)} />
    </Stack>
  );
}

function ExerciseRow({ name, length, recovery }) {
  return (
    <Stack row accessible testID="block" style={styles.row}>
      <Lines grow lines={[name]} />
      <Lines align="flex-end" style={styles.end} lines={[length, recovery]} />
    </Stack>
  );
}

/** Each block of a session with its length, zone, recovery and exact targets. */
export function WorkoutBlocks({ session }) {
  const { t } = useTranslation();
  const describe = useBlockTexts(session);
  const Line = session.sport === 'strength' ? ExerciseRow : BlockRow;

  return sectionsOf(session.blocks).map(({ sport, part, rounds, blocks }, position) => {
    const section = t(sport ? `sports.${sport}` : `session.parts.${part}`);
    return (
      <Group key={position} label={rounds > 1 ? t('session.rounds', { section, rounds }) : section}>
        {blocks.map((block, index) => (
          <Line key={index} zone={block.zone} {...describe(block)} />
        ))}
      </Group>
    );
  });
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  end: { maxWidth: '55%' },
});
