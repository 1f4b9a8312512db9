import { canMove, tiredWorkout } from '@tercet/core';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { RecoveryReadings } from '../../components/debrief/RecoveryReadings.js';
import { Answers } from '../../components/training/CoachCard.js';
import { MoveSheet } from '../../components/training/MoveSheet.js';
import { BatteryLow } from '../../components/ui/icons.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { declineEasing } from '../../store/debrief/index.js';
import { selectRecovery } from '../../store/recovery/index.js';
import { easeSession } from '../../store/training/index.js';
import { useColors } from '../../theme/index.js';
import { Caution } from './Caution.js';

export function EaseOffer({ offer: { reason, session, hardS } }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const tint = useColors().warning;
  const { readings } = useSelector(selectRecovery);
  const [isMoving, setIsMoving] = useState(false);
  const figures = { session: sessionTitle(session, t), hard: hardS && format.duration(hardS).text };
  const duration = format.duration(tiredWorkout(session).plannedDurationS).text;

  return (
    <Caution
      testID="ease-offer"
      icon={BatteryLow}
      tint={tint}
      title={t(`ease.offers.${reason}.title`)}
      message={t(`ease.offers.${reason}.message`, figures)}
    >
      {reason === 'strained' && <RecoveryReadings readings={readings} />}
      <Answers
        answers={[
          {
            label: t('ease.accept', { duration }),
            onPress: () => run(easeSession(session.id), t('ease.eased')),
          },
          canMove(session) && { label: t('ease.move'), onPress: () => setIsMoving(true) },
          { label: t('ease.keep'), onPress: () => run(declineEasing()) },
        ]}
      />
      {isMoving && <MoveSheet session={session} onClose={() => setIsMoving(false)} />}
    </Caution>
  );
}
