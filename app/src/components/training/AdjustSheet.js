import { MIN_SESSION_S, canEase, sessionCapS } from '@tercet/core';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import {
  isOwnWorkout,
  reopenSession,
  restoreSession,
  unplaceSession,
} from '../../store/training/index.js';
import {
  BatteryLow,
  CirclePause,
  ClockPlus,
  Hourglass,
  Repeat2,
  Timer,
  Trash,
  Undo2,
} from '../ui/icons.js';
import { Group, Row, Sheet } from '../ui/index.js';
import { ActualTimeSheet } from './ActualTimeSheet.js';
import { LengthenSheet } from './LengthenSheet.js';
import { ShortenSheet } from './ShortenSheet.js';
import { SwapSheet } from './SwapSheet.js';
import { TiredSheet } from './TiredSheet.js';

const isOpen = ({ status, tuneUpId }) => status === 'planned' && !tuneUpId;
const isOnlyMarkedDone = ({ status, activityId }) => status === 'done' && !activityId;

/**
 * Each opens its `Sheet` or `screen`, or else runs its `thunk` on the session's id and shows its
 * `toast`. Texts are named by their keys.
 */
const ADJUSTMENTS = [
  {
    title: 'training.actions.shorten',
    detail: 'session.adjust.shorten',
    icon: Hourglass,
    Sheet: ShortenSheet,
    suits: ({ status, date, tuneUpId, coached }, today) =>
      status === 'planned' &&
      date === today &&
      !tuneUpId &&
      coached.plannedDurationS > MIN_SESSION_S,
  },
  {
    title: 'ease.tired',
    detail: 'ease.tiredDetail',
    icon: BatteryLow,
    Sheet: TiredSheet,
    suits: canEase,
  },
  {
    title: 'ease.restore',
    detail: 'ease.restoreDetail',
    icon: Undo2,
    thunk: restoreSession,
    toast: 'ease.restore',
    suits: ({ status, adjustment }) => status === 'planned' && adjustment === 'eased',
  },
  { title: 'swap.title', detail: 'swap.detail', icon: Repeat2, Sheet: SwapSheet, suits: isOpen },
  {
    title: 'lengthen.title',
    detail: 'lengthen.detail',
    icon: ClockPlus,
    Sheet: LengthenSheet,
    suits: session =>
      isOpen(session) && !session.test && session.coached.plannedDurationS < sessionCapS(session),
  },
  {
    title: 'swap.back',
    detail: 'swap.backDetail',
    icon: Undo2,
    thunk: unplaceSession,
    toast: 'swap.backDone',
    suits: session => isOpen(session) && isOwnWorkout(session) && !session.added,
  },
  {
    title: 'addSession.remove',
    detail: 'addSession.removeDetail',
    icon: Trash,
    thunk: unplaceSession,
    toast: 'addSession.removed',
    suits: session => isOpen(session) && session.added,
  },
  {
    title: 'training.links.TimeOff.title',
    detail: 'training.links.TimeOff.detail',
    icon: CirclePause,
    screen: 'TimeOff',
    suits: ({ status, date }, today) => status === 'planned' && date === today,
  },
  {
    title: 'training.actions.editTime',
    detail: 'session.adjust.editTime',
    icon: Timer,
    Sheet: ActualTimeSheet,
    suits: isOnlyMarkedDone,
  },
  {
    title: 'training.actions.notDone',
    detail: 'session.adjust.notDone',
    icon: Undo2,
    thunk: reopenSession,
    toast: 'training.toasts.reopened',
    suits: isOnlyMarkedDone,
  },
];

export const adjustmentsFor = (session, today) =>
  ADJUSTMENTS.filter(({ suits }) => suits(session, today));

export function AdjustSheet({ session, adjustments, onChoose, onClose }) {
  const t = useTranslate();
  return (
    <Sheet label={sessionTitle(session, t)} title={t('session.adjust.title')} onClose={onClose}>
      <Group>
        {adjustments.map(adjustment => (
          <Row
            key={adjustment.title}
            icon={adjustment.icon}
            title={t(adjustment.title)}
            detail={t(adjustment.detail)}
            onPress={() => onChoose(adjustment)}
          />
        ))}
      </Group>
    </Sheet>
  );
}
