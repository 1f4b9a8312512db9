import { effortWords } from '../../format/stepTexts.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Sheet, Stack, Text } from '../ui/index.js';
import { DrillDrawing } from './DrillDrawing.js';
import { useBlockTexts } from './useBlockTexts.js';
import { ZoneBadge } from './ZoneBadge.js';

function effortTerm({ allOut, racePace, zone }) {
  if (allOut) return 'glossary.allOut';
  return racePace ? 'terms.racePace.text' : `glossary.zones.${zone}`;
}

/** One step of a session in plain words: how to do its drill, and how hard. */
export function BlockSheet({ session, block, ...sheet }) {
  const t = useTranslate();
  const { name, length, zone } = useBlockTexts(session)(block);
  const sport = block.sport ?? session.sport;
  return (
    <Sheet label={length} title={name} {...sheet}>
      {block.label && (
        <>
          <DrillDrawing drill={block.label} />
          <Text>{t(`drills.${block.label}`)}</Text>
        </>
      )}
      {sport !== 'strength' && (
        <Stack gap={8}>
          <Stack row>
            <ZoneBadge zone={zone} />
            <Text variant="section">{effortWords(block, sport, t)}</Text>
          </Stack>
          {!block.byFeel && <Text tone="second">{t(effortTerm(block))}</Text>}
        </Stack>
      )}
    </Sheet>
  );
}
