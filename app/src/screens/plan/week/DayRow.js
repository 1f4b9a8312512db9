import { canMove } from '@tercet/core';
import { compact, isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SessionCard } from '../../../components/training/SessionCard.js';
import { verdictLook } from '../../../components/training/verdictLook.js';
import { Icon, Stack, Text } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { faded, RADIUS, useColors, useIsTextLarge } from '../../../theme/index.js';
import { DraggableSession } from './DraggableSession.js';
import { ExtraTraining } from './ExtraTraining.js';
import { FreeDay, RaceDay } from './SessionlessDay.js';

/**
 * During a drag, `verdict` says whether the session may be dropped here, and the day that it came
 * from has `lifted`: its id, and the verdict of the day under it.
 */
export const DayRow = memo(function Day({
  plan,
  isFollowed,
  day,
  drag,
  verdict,
  isHovered,
  lifted,
}) {
  const t = useTranslate();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const format = useFormat();
  const { date, number, sessions, extras, isToday, isRaceDay } = day;
  const look = verdict && verdictLook(verdict, t);
  const tone = look?.tone ?? (isToday ? 'accent' : 'second');
  const tinted = look && {
    backgroundColor: faded(colors[tone], isHovered ? 0.24 : 0.11),
    borderColor: faded(colors[tone], Number(isHovered)),
  };

  return (
    <View
      ref={view => drag.placeDay(date, view)}
      collapsable={false}
      testID={`day-${date}`}
      style={[styles.day, !isTextLarge && styles.row, tinted, lifted && styles.onTop]}
    >
      <View
        accessible
        role="heading"
        aria-label={compact([format.date(date, 'long'), look?.label]).join(', ')}
        style={isTextLarge ? styles.dateAbove : styles.date}
      >
        {look ? (
          <Icon of={look.icon} size={24} color={colors[`${tone}Text`]} />
        ) : (
          <Text variant="figureSmall" tone={tone}>
            {number}
          </Text>
        )}
        <Text variant="label" tone={tone} maxFontSizeMultiplier={1.3}>
          {format.date(date, 'weekdayShort')}
        </Text>
      </View>
      <Stack gap={6} grow={!isTextLarge} justify="center">
        {sessions.map((session, index) =>
          isFollowed && canMove(session) ? (
            <DraggableSession
              key={index}
              session={session}
              drag={drag}
              isDragged={session.id === lifted?.id}
              verdict={lifted?.verdict}
            />
          ) : (
            <SessionCard key={index} session={session} />
          ),
        )}
        {isRaceDay && <RaceDay plan={plan} isFollowed={isFollowed} />}
        {extras.map(outing => (
          <ExtraTraining key={outing.id} outing={outing} />
        ))}
        {!isRaceDay && sessions.length + extras.length === 0 && <FreeDay plan={plan} date={date} />}
      </Stack>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  day: {
    gap: 8,
    marginHorizontal: -5,
    padding: 3,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  onTop: { zIndex: 1 },
  dateAbove: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: 8 },
  date: { width: 48, minHeight: 48, maxHeight: 60, alignItems: 'center', justifyContent: 'center' },
});
