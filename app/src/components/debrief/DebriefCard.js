import { useNavigation } from '@react-navigation/native';
import { heartZoneSetOf } from '@tercet/core';
import { uniq } from 'es-toolkit';
import { Fragment } from 'react';
import { poolUnitOf, targetFigure, zoneFigure } from '../../format/zoneFigures.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors } from '../../theme/index.js';
import { Target } from '../ui/icons.js';
import { Button, Card, CardHeader, Stack, Text } from '../ui/index.js';
import { useBlockTexts } from '../workout/useBlockTexts.js';
import { RepeatRow } from './RepeatRow.js';

const zoneSetOf = ({ sport, target }) =>
  target.kind === 'hr' ? heartZoneSetOf(sport) : target.kind;

function Repeats({ session, leg: { sport, repeats, isEstimated }, poolUnit, isNamed }) {
  const t = useTranslate();
  const format = useFormat();
  const describe = useBlockTexts(session);
  const resultOf = ({ value, target }) =>
    value ? zoneFigure(format, target.kind, value, poolUnit).value : format.number();
  return (
    <Stack gap={8}>
      {isNamed && (
        <Text variant="label" tone="second">
          {t(`sports.${sport}`)}
        </Text>
      )}
      {repeats.map((repeat, index) => (
        <Fragment key={index}>
          {repeat.block !== repeats[index - 1]?.block && (
            <Stack row wrap gap={4} justify="space-between">
              <Text variant="rowTitle">{describe(repeat.block).length}</Text>
              <Text tone="second">{targetFigure(format, repeat.target, poolUnit).text}</Text>
            </Stack>
          )}
          <RepeatRow
            number={index + 1}
            repeat={repeat}
            result={resultOf(repeat)}
            isEstimated={isEstimated}
          />
        </Fragment>
      ))}
    </Stack>
  );
}

/** What lies behind the verdict: each repeat, how it was found, and how far to trust the target. */
export function DebriefCard({ session, debrief }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const tint = useColors().sport[session.sport];
  const legs = debrief?.legs ?? [];
  const bases = uniq(legs.flatMap(leg => leg.basis ?? []));
  const isInDoubt = debrief?.isEstimated && debrief.grade !== 'right';
  if (!bases.length && !isInDoubt) return null;

  return (
    <Card tint={tint} testID="debrief">
      <CardHeader icon={Target} tint={tint} label={t('debrief.title')} />
      {legs
        .filter(leg => leg.repeats)
        .map(leg => (
          <Repeats
            key={leg.sport}
            session={session}
            leg={leg}
            poolUnit={poolUnitOf(debrief)}
            isNamed={legs.length > 1}
          />
        ))}
      {bases.map(basis => (
        <Text key={basis} variant={basis === 'whole' ? 'body' : 'caption'} tone="second">
          {t(`debrief.notes.${basis}`)}
        </Text>
      ))}
      {isInDoubt && (
        <>
          <Text>{t('debrief.estimated')}</Text>
          <Button
            small
            variant="secondary"
            label={t('debrief.addTest')}
            onPress={() => navigation.navigate('AddTest', { zoneSet: zoneSetOf(debrief) })}
          />
        </>
      )}
    </Card>
  );
}
