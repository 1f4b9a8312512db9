import { ENDURANCE_SPORTS, isRestedAfter, sportsOfSession } from '@tercet/core';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslate } from '../../hooks/useTranslate.js';
import { screenRequested } from '../../store/device/deviceSlice.js';
import { selectTimeOff } from '../../store/training/index.js';
import { Button } from '../ui/index.js';

/** Opens time off from the sport that hurt. It asks for the screen, as it also shows outside the tabs. */
export function TimeOffButton({ session, ...button }) {
  const t = useTranslate();
  const dispatch = useDispatch();
  if (isRestedAfter(session, useSelector(selectTimeOff))) return null;
  const blockedSports = session.sport === 'strength' ? ENDURANCE_SPORTS : sportsOfSession(session);
  const screen = { tab: 'Today', name: 'TimeOff', params: { reason: 'injury', blockedSports } };
  return (
    <Button
      small
      label={t(`feel.timeOff.${session.sport}`)}
      onPress={() => dispatch(screenRequested(screen))}
      {...button}
    />
  );
}
