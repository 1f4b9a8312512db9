// What the coach says after misses: where the race now stands, and ways to get back on course.
import { useNavigation } from '@react-navigation/native';
import { sportsOfSession, weekdayOf } from '@tercet/core';
import { useSelector } from 'react-redux';
import { VERDICT_TONES, readinessTexts } from '../../components/race/readinessTexts.js';
import { CoachCard } from '../../components/training/CoachCard.js';
import { CalendarOff, CalendarPlus, Flag } from '../../components/ui/icons.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { acknowledgeChange, makeUpSession } from '../../store/training/index.js';

function Offer({ subject, accept, onAccept, decline, ...card }) {
  const t = useTranslate();
  const run = useRun();
  return (
    <CoachCard
      label={t('training.offers.label')}
      {...card}
      answers={[
        { label: accept, onPress: onAccept },
        {
          label: decline ?? t('training.offers.decline'),
          onPress: () => run(acknowledgeChange(subject)),
        },
      ]}
    />
  );
}

export function MakeUpOffer({ offer }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const { session, date, replaced } = offer;
  const context = useSelector(selectToday) === date ? 'today' : undefined;
  const message = t('training.offers.makeUp.message', {
    duration: format.duration(session.plannedDurationS).text,
    missed: format.date(session.date),
  });
  const fits = t('training.offers.makeUp.fits', { context, date: format.date(date) });
  const places = replaced.map(each =>
    t('training.offers.makeUp.replaces', { title: sessionTitle(each, t) }),
  );
  return (
    <Offer
      testID="make-up-offer"
      subject={offer}
      icon={CalendarPlus}
      title={t('training.offers.makeUp.title', { context: sportsOfSession(session)[0] })}
      message={[message, fits, ...places].join(' ')}
      accept={t('training.offers.makeUp.accept', { context, day: format.weekday(weekdayOf(date)) })}
      onAccept={() =>
        run(makeUpSession(offer), t('training.toasts.moved', { date: format.date(date) }))
      }
    />
  );
}

export function WeekdayOffer({ offer }) {
  const t = useTranslate();
  const { navigate } = useNavigation();
  const day = useFormat().weekday(offer.weekday);
  return (
    <Offer
      testID="weekday-offer"
      subject={offer}
      icon={CalendarOff}
      title={t('training.offers.weekday.title', { day })}
      message={t('training.offers.weekday.message', { day })}
      accept={t('training.offers.weekday.accept')}
      onAccept={() => navigate('EditSchedule', { changes: offer.changes })}
    />
  );
}

export function ReadinessAlert({ alert }) {
  const t = useTranslate();
  const run = useRun();
  const { navigate } = useNavigation();
  const { figures, step } = readinessTexts(alert, { t, format: useFormat() });
  function open() {
    navigate('Race', { isAboutReadiness: true });
    run(acknowledgeChange(alert));
  }
  return (
    <Offer
      testID="readiness-alert"
      subject={alert}
      icon={Flag}
      tone={VERDICT_TONES[alert.verdict]}
      label={t('readiness.title')}
      title={t(`readiness.alerts.${alert.verdict}`, { sport: t(`sports.${alert.sport}`) })}
      message={`${figures} ${step}`}
      accept={t('readiness.open')}
      onAccept={open}
      decline={t('training.change.accept')}
    />
  );
}
